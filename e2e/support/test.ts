import { mkdirSync, writeFileSync } from 'node:fs'

import { type Page, test as base } from '@playwright/test'

import { chromiumOptions } from './chromium'

export { expect } from '@playwright/test'

type Stored = Record<string, unknown>

interface Options {
  /** What Chromium's microphone plays, in a loop: a WAV file's path, or a function giving its bytes. */
  microphone: { wav: string | (() => Uint8Array) } | null
  /** Whether the browser's permission prompt is accepted. Otherwise it is refused. */
  allowMicrophone: boolean
}

export const test = base.extend<Options>({
  microphone: [null, { option: true }],
  allowMicrophone: [true, { option: true }],
  permissions: ({ allowMicrophone }, provide) => provide(allowMicrophone ? ['microphone'] : []),

  // Both options are launch flags, so a test that sets one gets a browser of its own.
  context: async (
    { browser: shared, microphone, allowMicrophone, headless },
    provide,
    testInfo
  ) => {
    let wav = microphone?.wav
    if (typeof wav === 'function') {
      mkdirSync(testInfo.outputDir, { recursive: true })
      writeFileSync(testInfo.outputPath('microphone.wav'), wav())
      wav = testInfo.outputPath('microphone.wav')
    }
    const options = { ...chromiumOptions({ wav, allowMicrophone }), headless }
    const own = wav || !allowMicrophone ? await shared.browserType().launch(options) : null
    const context = await (own ?? shared).newContext()
    await provide(context)
    await context.close()
    await own?.close()
  },

  page: async ({ page }, provide) => {
    const uncaught: Error[] = []
    page.on('pageerror', (error) => uncaught.push(error))
    await provide(page)
    base.expect(uncaught, 'uncaught errors on the page').toEqual([])
  },
})

/** Stores a file for the next load unless there is one, so a reload keeps what the app has saved. */
export async function seedFile(page: Page, kind: 'settings' | 'presets', content: unknown) {
  await page.addInitScript(
    ([key, text]) => {
      if (location.protocol === 'http:' && !localStorage.getItem(key))
        localStorage.setItem(key, text)
    },
    [`feedback-suppression-audio/${kind}.json`, JSON.stringify({ format: 1, [kind]: content })]
  )
}

/** Opens a route as someone who has finished Welcome. Settings left out take their defaults. */
export async function openApp(page: Page, route = '/', settings: Stored = {}) {
  await seedFile(page, 'settings', { onboardingDone: true, firstRunStep: 4, ...settings })
  await page.goto(route)
}

/** Saves a picture to look at, beside the test's other output. Nothing is compared. */
export async function screenshot(page: Page, name: string) {
  await page.screenshot({ path: base.info().outputPath(`${name}.png`), animations: 'disabled' })
}
