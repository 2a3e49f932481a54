import { installFakeEngine } from './support/fake-engine'
import { chooseDevice } from './support/main-screen'
import { expect, openApp, screenshot, test } from './support/test'

test.beforeEach(async ({ page }) => {
  await installFakeEngine(page)
  await openApp(page)
  await page.waitForFunction(() => fakeEngine.status.session === 'running')
})

test('after an unplug the built-in devices are used only once that is confirmed', async ({
  page,
}) => {
  const banner = page.getByTestId('device-lost-banner')
  const session = () => page.evaluate(() => fakeEngine.status.session)
  await page.evaluate(() => fakeEngine.simulatePlugIn())
  await chooseDevice(page, /^Stage Box 2x2/)
  await page.getByTestId('mute').click()
  await page.evaluate(() => fakeEngine.simulateUnplug())
  await expect(banner).toContainText('Stage Box 2x2 is disconnected')
  await screenshot(page, 'lost')

  await banner.getByRole('button', { name: 'Use built-in' }).click()
  await screenshot(page, 'confirm')
  await page.getByRole('button', { name: 'Cancel' }).click()
  expect(await session()).toBe('deviceLost')

  await banner.getByRole('button', { name: 'Use built-in' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Use built-in' }).click()
  await expect(banner).toBeHidden()
  expect(await page.evaluate(() => fakeEngine.status)).toMatchObject({
    session: 'running',
    muted: true,
  })
})

test('a call pauses the sound, and Resume brings it back where the system does not', async ({
  page,
}) => {
  const banner = page.getByRole('alert')
  await page.evaluate(() => fakeEngine.simulateInterruption())
  await expect(banner).toContainText('A call or another app')
  await page.evaluate(() => fakeEngine.simulateInterruptionEnd())
  await expect(banner).toBeHidden()

  await page.evaluate(() => fakeEngine.simulateInterruption({ needsResume: true }))
  await expect(banner).toContainText('will not come back by itself')
  await banner.getByRole('button', { name: /^Help/ }).click()
  await expect(page).toHaveURL(/help\/interrupted/)
  await page.goBack()
  await banner.getByRole('button', { name: 'Resume' }).click()
  await expect(banner).toBeHidden()
  expect(await page.evaluate(() => fakeEngine.status.session)).toBe('running')
})
