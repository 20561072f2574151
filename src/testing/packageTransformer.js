const { createTransformer } = require('babel-jest');

/** Transforms node_modules like babel.config.js, without the output that Jest does not use. */
module.exports = createTransformer({
  configFile: false,
  babelrc: false,
  inputSourceMap: false,
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        // Like Metro's inline requires, this skips the modules that the app never uses.
        lazyImportExportTransform: () => true,
        unstable_transformProfile: 'hermes-stable',
      },
    ],
  ],
  overrides: [
    // babel-jest replaces a top-level sourceMaps option.
    { sourceMaps: false },
    {
      test: /reanimated|bottom-sheet|zoom-toolkit/,
      exclude: /reanimated.*\/(common|css|layoutReanimation)\//,
      plugins: [
        [
          'react-native-worklets/plugin',
          { omitNativeOnlyData: true, disableSourceMaps: true },
        ],
      ],
    },
  ],
});
