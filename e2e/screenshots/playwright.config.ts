import { defineConfig } from '@playwright/test'
import baseConfig from '../../playwright.config'

export default defineConfig(baseConfig, {
  testDir: '.',
  // The default pattern does not match these files, so `npm test` skips them.
  testMatch: '*.screens.ts',
  globalSetup: '../support/serve-app.ts',
  timeout: 600_000,
  use: { actionTimeout: 30_000 },
})
