import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,backend,back-office,share-page,scripts}/**/*.test.ts'],
    // Optimising PGlite's WebAssembly costs more than a test file gains from it.
    execArgv: ['--liftoff-only'],
    // Loading the server and PGlite again for each file would take a quarter of the run.
    isolate: false,
    restoreMocks: true,
    maxWorkers: Math.max(2, availableParallelism() - 1),
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
