import { execFileSync } from 'node:child_process'
import path from 'node:path'

import { installFloatInput } from './support/browser-hardware'
import { CANCELLING, chooseDevice, expectInput, meterDb } from './support/main-screen'
import { tones } from './support/microphone'
import { listen, tapSpeaker } from './support/speaker'
import { expect, openApp, screenshot, test } from './support/test'

const VOICE = path.join(__dirname, '../public/practice-voice.flac')

test.describe('with a voice at the microphone', () => {
  test.use({
    microphone: { wav: () => execFileSync('flac', ['--decode', '--stdout', '--silent', VOICE]) },
  })

  // One test, because the second check starts where the first ends, 20 s in.
  test('acceptance 3: Predict learns, then cancels; acceptance 10: it goes on with the screen off (approximated by a hidden page with a blocked main thread)', async ({
    page,
  }) => {
    const status = page.getByTestId('predict-status')
    await tapSpeaker(page)
    await openApp(page)
    await page.getByRole('button', { name: 'Venue' }).click()
    await page.getByRole('button', { name: /Conference Room/ }).click()
    await page.getByTestId('predict').click()
    await expect(page.getByTestId('predict')).toBeChecked()
    await expect(status).toHaveText('learning the room…')
    await expect(status).toHaveText(CANCELLING, { timeout: 30_000 })

    const heard = await listen(page, () =>
      page.evaluate(() => {
        const show = (visibilityState: string) => {
          const hidden = visibilityState === 'hidden'
          Object.defineProperties(document, {
            hidden: { value: hidden, configurable: true },
            visibilityState: { value: visibilityState, configurable: true },
          })
          document.dispatchEvent(new Event('visibilitychange'))
        }
        show('hidden')
        for (const end = performance.now() + 4000; performance.now() < end;);
        show('visible')
      })
    )
    expect(heard.seconds).toBeGreaterThan(3.5)
    expect(heard.peakDb).toBeGreaterThan(-40)
    expect(heard.longestGapMs).toBeLessThan(2)

    // Coming back must not pass for a stall either.
    expect((await listen(page, 1500)).longestGapMs).toBeLessThan(2)
    await expect(status).toHaveText(CANCELLING, { timeout: 1000 })
    await expect(page.getByRole('alert')).toHaveCount(0)
  })
})

test('acceptance 4: at 44.1 kHz Predict needs 48000 Hz, and learns once it is chosen', async ({
  page,
}) => {
  const status = page.getByTestId('predict-status')
  await openApp(page, '/', { sampleRate: 44100 })
  await page.getByTestId('predict').click()
  await expect(status).toHaveText(/needs 48000\sHz!/)
  await expect(page.getByRole('alert')).toContainText(/Running at 44100\sHz/)
  await screenshot(page, 'wrong-rate')

  await chooseDevice(page, /48000/, 'Sample rate')
  await expect(status).toHaveText('learning the room…')
  await expect(page.getByRole('alert')).toHaveCount(0)
  await expectInput(page)
})

test('acceptance 11: a +6 dBFS burst takes the output to its -6 dBFS ceiling and no further', async ({
  page,
}) => {
  await installFloatInput(page)
  await tapSpeaker(page)
  await openApp(page, '/', { lastState: { limiterOn: true, limiterCeilingDb: -6 } })
  await page.waitForFunction(() => 'feedInput' in globalThis)
  await page.getByTestId('mute').click()

  // After Unmute the gain climbs to the fader, which quiet noise shows on the meter. Noise that
  // repeated would look like feedback.
  await page.evaluate(() => {
    let seed = 1
    const noise = () => ((seed = (seed * 48271) % 0x7fffffff) / 0x7fffffff - 0.5) * 0.035
    feedInput([Array.from({ length: 30 * 48000 }, noise)])
  })
  await expect.poll(() => meterDb(page, 'output')).toBeGreaterThan(-39)

  const readingsDb: number[] = []
  const heard = await listen(page, async () => {
    await page.evaluate(
      (burst) => feedInput([burst]),
      [...tones([440], { levelDb: 6, seconds: 0.2 })]
    )
    await expect(page.getByTestId('meter-input')).toHaveAttribute('aria-valuetext', 'clipping')
    while (readingsDb.length < 10) {
      readingsDb.push(await meterDb(page, 'output'))
      await page.waitForTimeout(50)
    }
  })
  expect(Math.max(...readingsDb)).toBe(-6)
  expect(heard.peakDb).toBeGreaterThan(-6.5)
  expect(heard.peakDb).toBeLessThanOrEqual(-6 + 1e-4)
})
