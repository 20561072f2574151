.officer-status {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: 56px;
  border: 1px dashed var(--divider);
  border-radius: 12px;
  .icon {
    font-size: 20px;
  }
}

.call-media {
  display: grid;
  grid-template: 220px / minmax(0, 3fr) minmax(0, 2fr);
  gap: 8px;
  img {
    width: 100%;
    height: 100%;
    border-radius: 12px;
    object-fit: cover;
  }
  p {
    grid-column: 1 / -1;
  }
}

.call-video {
  position: relative;
  overflow: hidden;
  border-radius: 12px;
  background: #0b1320;
  /* The page is laid out for a phone's full screen. */
  iframe {
    zoom: 0.45;
  }
}

/* Unlike display: none, this keeps the officer's video playing. */
.hidden-officer {
  position: fixed;
  inset: 0 auto auto 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  visibility: hidden;
}
