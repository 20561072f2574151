const { createTransformer } = require('babel-jest');

/** Like Metro's inline requires, lazy imports skip the many library modules that the app never uses. */
module.exports = createTransformer({
  configFile: false,
  babelrc: false,
  inputSourceMap: false,
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        lazyImportExportTransform: () => true,
        unstable_transformProfile: 'hermes-stable',
      },
    ],
  ],
  overrides: [
    {
      test: /reanimated|worklets|gesture-handler|bottom-sheet|zoom-toolkit/,
      plugins: ['react-native-worklets/plugin'],
    },
  ],
});
