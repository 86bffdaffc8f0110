import { defineConfig } from '@playwright/test';

import { findChromium } from './tests/support/browser/findChromium';

export default defineConfig({
  testDir: 'tests/browser',
  globalSetup: './tests/support/browser/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 1,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    // The global setup sets the variable before the workers load this file.
    baseURL: process.env.WEB_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
});
