import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['faults/*.test.ts'],
    reporters: 'verbose',
    testTimeout: 120_000,
    hookTimeout: 600_000,
  },
});
