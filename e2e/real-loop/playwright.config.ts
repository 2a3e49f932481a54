import path from 'node:path'

import { defineConfig } from '@playwright/test'

import base from '../../playwright.config'

const ROOT = path.join(__dirname, '../..')

export default defineConfig({
  ...base,
  testDir: '.',
  testMatch: 'real-loop.ts',
  outputDir: path.resolve(ROOT, `${base.outputDir}-real-loop`),
  timeout: 300_000,
  webServer: base.webServer && { ...base.webServer, cwd: ROOT },
})
