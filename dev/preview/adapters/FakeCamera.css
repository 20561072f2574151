.fake-camera {
  position: absolute;
  inset: 0;
  background: #000;
  img {
    display: block;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
  &[data-torch='true'] img {
    filter: brightness(1.18);
  }
}
