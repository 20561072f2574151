import path from 'node:path';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';
import { PREVIEW_DIRECTORY, ROOT_DIRECTORY } from '../paths';
import { createWorkletsPlugin } from './workletsPlugin';

const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// toast-message has JSX in .js files, and element-dropdown imports types as values.
const LIBRARY_OPTIONS = {
  moduleTypes: { '.js': 'jsx' },
  shimMissingExports: true,
} as const;

/** The only module replaced is react-native. The other settings let third-party packages load. */
export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  return {
    mode,
    configFile: false,
    root: PREVIEW_DIRECTORY,
    cacheDir: path.join(ROOT_DIRECTORY, 'node_modules/.vite'),
    publicDir: path.join(ROOT_DIRECTORY, 'src/assets'),
    appType: 'mpa',
    logLevel: 'error',
    clearScreen: false,
    plugins: [react(), createWorkletsPlugin()],
    define: { __DEV__: mode === 'development', global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
      // With the default jsnext:main, moment's locales register on a second copy of moment.
      mainFields: ['browser', 'module'],
    },
    optimizeDeps: {
      rolldownOptions: {
        ...LIBRARY_OPTIONS,
        resolve: { extensions: EXTENSIONS },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      target: 'esnext',
      reportCompressedSize: false,
      rolldownOptions: {
        ...LIBRARY_OPTIONS,
        input: ['index.html', 'phone.html'].map(fileName =>
          path.join(PREVIEW_DIRECTORY, fileName),
        ),
      },
    },
  };
}
