.desktop {
  --surface: light-dark(#fff, #1a2438);
  --surface-muted: light-dark(#ebeff5, #0f1829);
  --divider: light-dark(#e2e8f0, #2e3b52);
  --text: light-dark(#0f172a, #f8fafc);
  --text-secondary: light-dark(#55647a, #a3b1c6);
  --primary: light-dark(#152d5e, #2563eb);
  --accent: light-dark(#1d5bdb, #8ab4ff);
  --accent-surface: light-dark(#eaf1ff, #1b3058);

  color-scheme: light dark;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 3.5vw, 56px);
  height: 100%;
  padding-left: 32px;
  background: linear-gradient(
    160deg,
    light-dark(#eef2f9, #101a2c),
    light-dark(#dde4f0, #070c15)
  );
  color: var(--text);
  font-size: 14px;
  font-variant-numeric: tabular-nums;
}

.phone-frame {
  flex: none;
  iframe {
    display: block;
    border: 0;
    border-radius: 48px;
    background: light-dark(#f5f6fa, #0b1320);
    box-shadow:
      0 0 0 9px #05080f,
      0 0 0 11px #55647a,
      0 24px 60px 10px #0f172a44;
    transform-origin: 0 0;
  }
}

.panel {
  box-sizing: border-box;
  display: grid;
  flex: 0 1 900px;
  grid-template-columns: repeat(auto-fit, minmax(min(370px, 100%), 1fr));
  align-content: start;
  gap: 12px;
  min-width: 0;
  height: min(100%, 980px);
  padding: 20px 24px 20px 0;
  overflow-y: auto;
  > header {
    display: flex;
    grid-column: 1 / -1;
    align-items: center;
    gap: 12px;
    margin-bottom: 2px;
  }
  > header img {
    width: 44px;
  }
  h1 {
    margin: 0;
    font-size: 20px;
    font-weight: 800;
  }
  p {
    margin: 0;
    color: var(--text-secondary);
  }
}

.panel-column {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.login {
  display: grid;
  grid-template-columns: 108px 168px;
  gap: 4px;
  .card & button {
    justify-content: space-between;
    gap: 0;
    padding: 0 8px;
    font-size: 12.5px;
  }
}

.card .email {
  align-items: start;
  summary {
    display: block;
    cursor: pointer;
  }
  [open] summary {
    margin-bottom: 8px;
  }
  p {
    white-space: pre-wrap;
  }
  button {
    height: 36px;
    font-size: 18px;
    letter-spacing: 0.06em;
  }
}
