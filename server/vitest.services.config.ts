import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.js';

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['test/**/*.services.test.ts'],
    exclude: [],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // A service binds ports that were free a moment earlier, which a parallel file could take.
    fileParallelism: false,
  },
});
