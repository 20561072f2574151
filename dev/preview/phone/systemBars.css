:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that reads them. */
body:has(> .status-bar) > [style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* react-native-web ignores StatusBar, so the bars invert whatever is behind them. */
.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  backdrop-filter: grayscale(1) invert(1) contrast(20);
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  mask: linear-gradient(transparent, transparent) center 60% / min(100%, 430px)
    auto no-repeat;
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
}

/* A phone this short has a home button. */
@media (height < 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
  .home-indicator {
    display: none;
  }
}
