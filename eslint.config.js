const reactNativeConfig = require('@react-native/eslint-config/flat');

const SHIPPED_FILES = ['App.tsx', 'index.js', 'src/**'];
const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', 'src/testing/**'];

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/e2e/**', '**/server/**', 'react-native-web'],
  message: 'Shipped code must not import development tooling or the server.',
};

const PHONE_ONLY_IMPORTS = {
  group: [
    '**/device/native/**',
    '@dr.pogodin/react-native-fs',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@sayem314/react-native-keep-awake',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-haptic-feedback',
    'react-native-image-crop-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-notify-kit',
    'react-native-permissions',
    'react-native-vision-camera',
    'react-native-webview',
  ],
  message: 'Use DeviceAdapters; only src/device/native imports this module.',
};

const SCREEN_IMPORTS = {
  group: ['**/screens/**'],
  message: 'Only src/navigation imports screens.',
};

const FRAMEWORK_IMPORTS = {
  regex: '^react|/(components|hooks|navigation|screens|services|store)/',
  message: 'src/domain contains only pure functions.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function addModuleExtension(config) {
  if (!config.files?.includes('**/*.ts')) return config;
  return { ...config, files: [...config.files, '**/*.mts'] };
}

module.exports = [
  {
    ignores: [
      '**/dist/',
      '**/test-results/',
      '.data/',
      'android/',
      'ios/',
      'server/',
      'src/api/generated/',
      'vendor/',
    ],
  },
  ...reactNativeConfig.map(addModuleExtension),
  {
    rules: {
      curly: ['error', 'multi-line'],
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  restrictImports(SHIPPED_FILES, [DEVELOPMENT_IMPORTS, PHONE_ONLY_IMPORTS]),
  restrictImports(
    ['src/{api,components,hooks,i18n,services,store,theme}/**'],
    [DEVELOPMENT_IMPORTS, PHONE_ONLY_IMPORTS, SCREEN_IMPORTS],
  ),
  restrictImports(
    ['src/domain/**'],
    [DEVELOPMENT_IMPORTS, PHONE_ONLY_IMPORTS, FRAMEWORK_IMPORTS],
  ),
  restrictImports(['index.js', 'src/device/native/**'], [DEVELOPMENT_IMPORTS]),
];
