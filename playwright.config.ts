import { defineConfig } from '@playwright/test';
import { installedChromium } from './e2e/support/chromium.mjs';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/support/build-pages.ts',
  // Each test has a server of its own, and maps are drawn in software, so the processor is the limit.
  fullyParallel: true,
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: installedChromium(),
      // No name but ours resolves, so a stray request fails its test without leaving the machine.
      args: [
        '--enable-unsafe-swiftshader',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
});
