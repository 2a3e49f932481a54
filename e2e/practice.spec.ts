import { PRACTICE_HOWL_POINT_DB } from '../modules/audio-engine/src/types'
import { CANCELLING, chooseDevice, LEARNING, meterDb, moveFaderTo } from './support/main-screen'
import { listen, tapSpeaker } from './support/speaker'
import { expect, openApp, screenshot, test } from './support/test'

test.use({ allowMicrophone: false })

test('the Practice room rings, then holds 12 dB past its howl point with Predict', async ({
  page,
}) => {
  const status = page.getByTestId('predict-status')
  const coach = page.getByTestId('practice-banner')
  await tapSpeaker(page)
  await openApp(page, '/', { lastState: { masterGainDb: -7 } })
  await chooseDevice(page, /Practice room/)
  await expect(coach).toContainText('simulation')

  await test.step('without Predict it rings, quietly', async () => {
    await page.getByTestId('mute').click()
    await expect(coach).toContainText('Raise the fader')
    const { peakDb } = await listen(page, async () => {
      await moveFaderTo(page, PRACTICE_HOWL_POINT_DB + 6)
      await expect(page.getByTestId('notch-label').first()).toBeVisible({ timeout: 30_000 })
    })
    expect(peakDb).toBeLessThan(-19.9)
    await expect(coach).toContainText('Turn Predict on')
    await screenshot(page, 'ringing')
  })

  await test.step('Predict learns the room', async () => {
    await page.getByTestId('predict').click()
    await expect(status).toHaveText('learning the room…')
    await expect(status).toHaveText(CANCELLING, LEARNING)
    await expect(coach).toContainText(/raise the fader to −3\sdB/)
  })

  await test.step('the whole gain is given, and nothing howls', async () => {
    await page.getByRole('button', { name: 'Clear notches' }).click()
    await moveFaderTo(page, PRACTICE_HOWL_POINT_DB + 12)
    await page.waitForTimeout(1000)
    await expect(page.getByTestId('holding-back')).toBeHidden({ timeout: 30_000 })
    const peaksDb = []
    for (let reading = 0; reading < 24; reading += 1) {
      await page.waitForTimeout(250)
      peaksDb.push(await meterDb(page, 'output'))
      expect(await page.getByTestId('holding-back').count()).toBe(0)
    }
    // The voice peaks near -12 dBFS here. A howl would run up to the limiter, at -1.
    expect(Math.max(...peaksDb)).toBeGreaterThan(-24)
    expect(Math.max(...peaksDb)).toBeLessThan(-3)
    expect(Number((await status.innerText()).match(/\d+/))).toBeGreaterThanOrEqual(10)
    await expect(coach).toContainText(/12\sdB past the howl point/)
    await screenshot(page, 'cancelling')
  })

  await test.step('the live settings are as they were', async () => {
    await coach.getByRole('button', { name: 'Leave' }).click()
    await expect(page.getByTestId('fader')).toHaveAttribute('aria-valuenow', '-7')
    await expect(page.getByTestId('predict')).toBeDisabled()
  })
})
