@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-family: Figtree, sans-serif;
  font-weight: 500;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: clip;
}

html:not([data-splash='hidden']) #root {
  background: url('/logo.svg') center / 96px no-repeat;
}

.switch {
  appearance: none;
  flex: none;
  width: 46px;
  height: 28px;
  margin: 0;
  padding: 3px;
  border-radius: 14px;
  background: #8794a8;
  cursor: pointer;
  transition: background 150ms;
  &::before {
    content: '';
    display: block;
    width: 22px;
    height: 22px;
    border-radius: 50%;
    background: #fff;
    transition: translate 150ms;
  }
  &:checked {
    background: #059669;
  }
  &:checked::before {
    translate: 18px;
  }
}
