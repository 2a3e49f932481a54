import path from 'node:path'

import type { Page } from '@playwright/test'
import { buildSync } from 'esbuild'

import type { FakeAudioEngine, FakeScript } from '../../modules/audio-engine/src/fake-audio-engine'

declare global {
  /** Inside page.evaluate, after installFakeEngine. */
  var fakeEngine: FakeAudioEngine
}

let bundle: string | undefined

/** Runs the app on FakeAudioEngine from the page's next load on. The app itself does not ship it. */
export async function installFakeEngine(page: Page, script: Partial<FakeScript> = {}) {
  bundle ??= buildSync({
    entryPoints: [path.join(__dirname, '../../modules/audio-engine/src/fake-audio-engine.ts')],
    bundle: true,
    globalName: 'fake',
    write: false,
  }).outputFiles[0]!.text
  await page.addInitScript(`${bundle}
    globalThis.injectedAudioEngine = globalThis.fakeEngine =
      new fake.FakeAudioEngine(${JSON.stringify(script)})`)
}
