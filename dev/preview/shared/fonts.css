/* Noto Sans JP joins the Figtree family in place of the phone's Japanese system font. */
@font-face {
  font-family: Figtree;
  font-weight: 500;
  src: url('@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-500-normal.woff2');
  unicode-range: U+2100-2FFFF;
}
@font-face {
  font-family: Figtree;
  font-weight: 500;
  src: url('/fonts/Figtree-Medium.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 700;
  src: url('@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-700-normal.woff2');
  unicode-range: U+2100-2FFFF;
}
@font-face {
  font-family: Figtree;
  font-weight: 700;
  src: url('/fonts/Figtree-Bold.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 800;
  src: url('@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-800-normal.woff2');
  unicode-range: U+2100-2FFFF;
}
@font-face {
  font-family: Figtree;
  font-weight: 800;
  src: url('/fonts/Figtree-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
