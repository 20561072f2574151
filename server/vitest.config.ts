import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test,video-page}/**/*.test.ts'],
    exclude: ['**/*.services.test.ts'],
    globalSetup: ['test/globalSetup.ts'],
    testTimeout: 30_000,
    hookTimeout: 30_000,
    restoreMocks: true,
    // Each test file has its own database and app, so workers can reuse loaded modules.
    isolate: false,
  },
});
