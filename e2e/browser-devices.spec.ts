import { installFloatInput, installPlugs } from './support/browser-hardware'
import { chooseDevice, expectInput, meterDb } from './support/main-screen'
import { tones, wavOf } from './support/microphone'
import { listen, tapSpeaker } from './support/speaker'
import { expect, openApp, screenshot, test } from './support/test'

// The real engine, on Chromium's fake devices.
test.use({ microphone: { wav: () => wavOf(tones([], { noiseDb: -30, seconds: 5 })) } })

test.beforeEach(({ page }) => tapSpeaker(page))

test('an unplugged or borrowed microphone is silent until it may play again', async ({ page }) => {
  const banner = page.getByRole('alert')
  const expectSound = () =>
    expect.poll(async () => (await listen(page, 200)).peakDb).toBeGreaterThan(-70)
  const expectSilence = async () => {
    await page.waitForTimeout(100)
    expect((await listen(page, 400)).peakDb).toBe(-Infinity)
  }
  await installPlugs(page)
  await openApp(page)
  await chooseDevice(page, /^Fake Audio Input 2/)
  await expect.poll(() => page.evaluate(() => microphoneTrack.label)).toBe('Fake Audio Input 2')
  await page.getByTestId('mute').click()
  await expectSound()

  await page.evaluate(() => unplug(/Input 2/))
  await expect(banner).toContainText('Fake Audio Input 2 is disconnected')
  await expectSilence()
  await page.evaluate(() => unplug(null))
  await expect(banner).toContainText('Fake Audio Input 2 is back')
  await expectSilence()
  await banner.getByRole('button', { name: 'Resume' }).click()
  await expectSound()

  const takeMicrophone = (muted: boolean) =>
    page.evaluate((value) => {
      Object.defineProperty(microphoneTrack, 'muted', { value, configurable: true })
      microphoneTrack.dispatchEvent(new Event(value ? 'mute' : 'unmute'))
    }, muted)
  await takeMicrophone(true)
  await expect(banner).toContainText('The sound is paused')
  await expectSilence()
  await takeMicrophone(false)
  await expectSound()
  await expect(banner).toHaveCount(0)
})

test('a dead channel is reported, another can be chosen, and the test tone passes Mute', async ({
  page,
}) => {
  await installFloatInput(page)
  await openApp(page, '/devices')
  await expect(page.getByRole('alert')).toContainText('Nothing is coming from the input')
  await screenshot(page, 'devices')

  await page.getByRole('radio', { name: '2', exact: true }).click()
  await expect(async () => {
    await page.evaluate(() =>
      feedInput([Array(4800).fill(0), Array.from({ length: 4800 }, (_, at) => 0.1 * Math.sin(at))])
    )
    await page.waitForTimeout(300)
    expect(await meterDb(page, 'input')).toBe(-20)
  }).toPass({ timeout: 15_000 })
  await expect(page.getByRole('alert')).toHaveCount(0)
  await expect(page.getByRole('radio', { name: /In use/i })).toHaveCount(2)

  await expect(async () => {
    await page.getByRole('button', { name: 'Test tone' }).click()
    expect((await listen(page, 300)).peakDb).toBeCloseTo(-20, 0)
  }).toPass({ timeout: 15_000 })
})

test('taking the permission away stops the engine, and giving it back starts it muted', async ({
  page,
  context,
}) => {
  await openApp(page)
  await expectInput(page)
  await page.getByTestId('mute').click()

  await context.clearPermissions()
  await context.grantPermissions([])
  await expect(page.getByTestId('predict')).toBeDisabled()
  await expect.poll(() => meterDb(page, 'input')).toBe(-60)

  await context.grantPermissions(['microphone'])
  await expectInput(page)
  await expect(page.getByRole('alert')).toHaveCount(0)
  expect((await listen(page, 400)).peakDb).toBe(-Infinity)
})

test('an engine that fails to load is reported, and can be tried again', async ({ page }) => {
  await page.route('**/engine.wasm', (route) => route.fulfill({ status: 503 }))
  await openApp(page)
  await expect(page.getByRole('alert')).toContainText('The audio could not start')
  await page.unrouteAll()
  await page.getByRole('button', { name: 'Try again' }).click()
  await expectInput(page)
  await expect(page.getByRole('alert')).toHaveCount(0)
})
