.system-dialog {
  color-scheme: light dark;
  box-sizing: border-box;
  padding: 22px 16px 16px;
  border: 0;
  border-radius: 30px;
  background: light-dark(#f2f2f7, #1c1c1e);
  color: light-dark(#111, #fff);
  font-size: 17px;
  &::backdrop {
    background: #0007;
  }
  &[data-layout='alert'] {
    width: 290px;
  }
  &[data-layout='sheet'] {
    width: calc(100% - 16px);
    max-width: none;
    margin-bottom: 8px;
    padding-bottom: 24px;
    border-radius: 30px 30px 42px 42px;
  }
  h2 {
    margin: 0 0 18px;
    outline: 0;
    font-size: 18px;
    text-align: center;
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 52px;
    margin-bottom: 8px;
    padding: 0 16px;
    border-radius: 14px;
    background: light-dark(#fff, #2c2c2e);
  }
  button {
    flex: 1;
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  button:active {
    opacity: 0.6;
  }
  footer {
    display: flex;
    gap: 8px;
    margin-top: 18px;
  }
  footer button {
    height: 48px;
    border-radius: 24px;
    background: light-dark(#e0e0e6, #3a3a3c);
    font-weight: 700;
  }
  .photo-grid {
    display: flex;
    gap: 8px;
    font-size: 14px;
  }
  .photo-grid img {
    display: block;
    width: 100%;
    margin-bottom: 6px;
    border-radius: 12px;
  }
}
