import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';
import { ROOT_DIRECTORY } from '../paths';

/** Pre-bundled dependencies are already transformed. In a browser, the other two call their own worklets as plain functions. */
const EXCLUDED_MODULES =
  /\/node_modules\/(\.vite|react-native-reanimated|react-native-worklets)\//;

/** Runs the Babel plugin that records each worklet's closure. Without it, reanimated does not animate. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'shirafu:worklets',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: EXCLUDED_MODULES },
        code: /react-native-reanimated|['"]worklet['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          cwd: ROOT_DIRECTORY,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [
            [
              'react-native-worklets/plugin',
              { omitNativeOnlyData: true, disableSourceMaps: true },
            ],
          ],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
