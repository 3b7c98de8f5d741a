import { defineConfig } from '@playwright/test'
import { findChromium } from './e2e/support/chromium'

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serve-app.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
    // A page that Playwright serves while offline needs this to call the API on localhost.
    permissions: ['local-network-access'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
})
