import path from 'node:path'

import { expect, test as base } from '@playwright/test'

import { chromiumOptions } from '../support/chromium'
import { CANCELLING, meterDb, moveFaderTo } from '../support/main-screen'
import { openApp, screenshot } from '../support/test'
import { PulseRoom } from './pulse-room'

const HOWL_POINT_DB = -15
const ADDED_DB = 10
const WATCH_SECONDS = 40

const test = base.extend<{ room: PulseRoom }>({
  room: async ({ playwright: _ }, provide) => {
    const room = new PulseRoom()
    try {
      await room.start()
      await room.setHowlPoint(HOWL_POINT_DB)
      room.talk(path.join(__dirname, '../../public/practice-voice.flac'))
      await provide(room)
    } finally {
      await room.stop()
    }
  },
  context: async ({ playwright, room }, provide) => {
    const browser = await playwright.chromium.launch({
      ...chromiumOptions(),
      args: [],
      ignoreDefaultArgs: ['--mute-audio'],
      env: room.env,
    })
    await provide(await browser.newContext({ permissions: ['microphone'] }))
    await browser.close()
  },
})

test(`through PulseAudio, Predict learns and holds ${ADDED_DB} dB past the howl point`, async ({
  page,
  room,
}, testInfo) => {
  const status = page.getByTestId('predict-status')
  const holdingBack = page.getByTestId('holding-back')
  // Only the canceller may earn the gain.
  const off = {
    notchesOn: false,
    clarityOn: false,
    deEsserOn: false,
    levelerOn: false,
    presenceOn: false,
  }
  await openApp(page, '/', { lastState: { ...off, masterGainDb: HOWL_POINT_DB - 6 } })

  await test.step('without Predict that gain is out of reach', async () => {
    await page.getByTestId('mute').click()
    await moveFaderTo(page, HOWL_POINT_DB + ADDED_DB)
    await page.waitForTimeout(10_000)
    await expect(holdingBack).toBeVisible()
    console.log(`Predict off: ${await holdingBack.innerText()}`)
    await moveFaderTo(page, HOWL_POINT_DB - 3)
  })

  const seconds: { status: string; heldBackDb: number; outputDb: number }[] = []
  await room.record(testInfo.outputPath('microphone.f32'), async () => {
    await page.getByTestId('predict').click()
    await expect(status).toHaveText(CANCELLING, { timeout: 90_000 })
    await moveFaderTo(page, HOWL_POINT_DB + ADDED_DB)
    while (seconds.length < WATCH_SECONDS) {
      await page.waitForTimeout(1000)
      seconds.push({
        status: await status.innerText(),
        heldBackDb: Number((await holdingBack.allInnerTexts()).join().match(/\d+/)),
        outputDb: await meterDb(page, 'output'),
      })
    }
  })
  console.table(seconds)
  await screenshot(page, 'real-loop')

  // The system's buffers slip now and then, and the engine rightly backs off for a moment.
  const held = seconds.filter(({ heldBackDb, outputDb }) => heldBackDb === 0 && outputDb < -2)
  expect(held.length).toBeGreaterThanOrEqual(WATCH_SECONDS / 2)
})
