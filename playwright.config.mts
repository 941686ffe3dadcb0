import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/server/chromium.mts';

const PORT = 5287;

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/playwright',
  reporter: 'list',
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  webServer: {
    command: `npm run dev -- --mode test --port ${PORT} --strictPort`,
    url: `http://127.0.0.1:${PORT}`,
  },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
  },
});
