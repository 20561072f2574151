/* A phone has overlay scroll indicators and draws no focus ring around a text field. */
* {
  scrollbar-width: none;
}

#root :is(input, textarea) {
  outline: none;
}
