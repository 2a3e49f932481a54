import { defineConfig } from '@playwright/test'

import { chromiumOptions } from './e2e/support/chromium'

const PORT = process.env.E2E_PORT ?? '4173'

// E2E_BASE_URL points the tests at a running server. Without it they serve the build in dist/.
const givenUrl = process.env.E2E_BASE_URL

export default defineConfig({
  testDir: 'e2e',
  outputDir: `${process.env.BUILD_DIR ?? 'build'}/e2e`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: givenUrl ?? `http://localhost:${PORT}`,
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: givenUrl
    ? undefined
    : { command: 'node scripts/serve.mjs dist', env: { PORT }, url: `http://localhost:${PORT}` },
})
