import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test}/**/*.test.ts'],
    exclude: ['**/*.services.test.ts'],
    globalSetup: ['test/globalSetup.ts'],
    testTimeout: 30_000,
    hookTimeout: 30_000,
    expect: { poll: { timeout: 20_000, interval: 30 } },
    restoreMocks: true,
    // More workers could exceed PostgreSQL's default max_connections of 100.
    maxWorkers: Math.min(availableParallelism(), 4),
    // Each test file has its own database and app, so workers can reuse loaded modules.
    isolate: false,
  },
});
