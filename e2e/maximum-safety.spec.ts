import { meterDb } from './support/main-screen'
import { tones, wavOf } from './support/microphone'
import { button } from './support/presets'
import { expect, openApp, test } from './support/test'

// Noise, because the notches would turn a tone down and hide a rise in gain.
test.use({ microphone: { wav: () => wavOf(tones([], { noiseDb: -20 })) } })

test('Maximum Safety raises a low fader but not the output, until the fader moves', async ({
  page,
}) => {
  const output = () => meterDb(page, 'output')
  await openApp(page, '/', { lastState: { masterGainDb: -30, levelerOn: false } })
  await page.getByTestId('mute').click()
  await expect.poll(output).toBeGreaterThan(-46)

  await button(page, 'Maximum Safety').click()
  await expect(page.getByTestId('fader')).toHaveAttribute('aria-valuenow', '-6')
  await expect(page.getByTestId('predict')).toBeChecked()
  // The noise peaks near -12 dBFS, so -30 dB of gain gives about -42 and -6 dB about -18.
  await page.waitForTimeout(2500)
  expect(await output()).toBeLessThan(-36)

  await page.getByTestId('fader').press('ArrowDown')
  await expect.poll(output).toBeGreaterThan(-28)
})
