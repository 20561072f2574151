.wheel-picker {
  position: relative;
  display: flex;
  align-self: stretch;
  justify-content: center;
  color: light-dark(#55647a, #a3b1c6);
  font-variant-numeric: tabular-nums;
  &::before {
    content: '';
    position: absolute;
    inset: 40% 0;
    border-radius: 12px;
    background: light-dark(#ebeff5, #243149);
  }
}

.wheel {
  position: relative;
  border-radius: 12px;
  cursor: ns-resize;
  touch-action: none;
  user-select: none;
  > div {
    display: grid;
    place-items: center;
    font-size: 19px;
    white-space: nowrap;
  }
  > [data-distance='0'] {
    color: light-dark(#0f172a, #f8fafc);
    font-size: 21px;
    font-weight: 700;
  }
  > [data-distance='2'] {
    font-size: 17px;
    scale: 1 0.75;
  }
}
