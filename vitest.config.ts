import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,backend,back-office,share-page,scripts}/**/*.test.ts'],
    // Optimising PGlite's WebAssembly costs more than a test file gains from it.
    execArgv: ['--liftoff-only'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
