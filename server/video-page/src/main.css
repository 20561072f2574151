html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #2b3648;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

/* Android's WebView draws a gray play icon in a video element that has no frame yet. */
video {
  position: fixed;
  object-fit: cover;
  opacity: 0;
  pointer-events: none;
}

video.has-frame {
  opacity: 1;
}

#remote-video {
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
}

#self-video {
  top: 16px;
  right: 16px;
  box-sizing: border-box;
  width: 104px;
  height: 148px;
  border: 2px solid rgba(255, 255, 255, 0.6);
  border-radius: 16px;
  background: #55647a;
}

#self-video.is-mirrored {
  transform: scaleX(-1);
}

#play-button {
  position: fixed;
  top: 50%;
  left: 50%;
  width: max-content;
  max-width: calc(100% - 32px);
  min-height: 54px;
  padding: 12px 24px;
  border: 0;
  border-radius: 14px;
  background: #2563eb;
  color: #fff;
  font:
    700 17px system-ui,
    sans-serif;
  transform: translate(-50%, -50%);
}

#play-button:active {
  background: #1e40af;
}

@media (prefers-reduced-motion: no-preference) {
  video {
    transition: opacity 150ms;
  }
}
