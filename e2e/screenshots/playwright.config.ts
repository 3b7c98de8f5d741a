import { readdirSync } from 'node:fs'
import { defineConfig } from '@playwright/test'
import baseConfig from '../../playwright.config'

// The default pattern does not match these files, so `npm test` skips them.
const fileNames = readdirSync(__dirname).filter((fileName) => fileName.endsWith('.screens.ts'))

export default defineConfig(baseConfig, {
  testDir: '.',
  // Projects share no worker, so one file's changes to the demo firm do not reach another's images.
  projects: fileNames.map((fileName) => ({ name: fileName, testMatch: fileName })),
  globalSetup: '../support/serve-app.ts',
  timeout: 600_000,
  use: { actionTimeout: 30_000 },
})
