import type { Page } from '@playwright/test'

import { installFakeEngine } from './support/fake-engine'
import { button, openTab, rows, saveAs } from './support/presets'
import { expect, openApp, test } from './support/test'

const PREFIX = 'feedback-suppression-audio/'

const storedText = (page: Page, name: string) =>
  page.evaluate((key) => localStorage.getItem(key), PREFIX + name)

test.beforeEach(({ page }) => installFakeEngine(page))

test("two tabs keep each other's presets", async ({ page, context }) => {
  await openApp(page, '/presets')
  const other = await context.newPage()
  await installFakeEngine(other)
  await other.goto('/presets')
  await expect(button(other, 'New from current')).toBeVisible()

  await saveAs(page, 'Hall')
  await expect(rows(other)).toHaveText([/^Hall/])
  await saveAs(other, 'Gym')
  await expect(rows(page)).toHaveText([/^Gym/, /^Hall/])
  await saveAs(page, 'Chapel')
  await other.reload()
  await expect(rows(other)).toHaveText([/^Chapel/, /^Gym/, /^Hall/])
})

test('a change survives an immediate reload, and Predict comes back off', async ({ page }) => {
  const count = page.getByRole('slider', { name: 'Notches: Max count' })
  await openApp(page, '/chain')
  await page.getByRole('switch', { name: 'Predict' }).click()
  await count.press('ArrowUp')
  await page.reload()
  await expect(count).toHaveAttribute('aria-valuenow', '13')
  await expect(page.getByRole('switch', { name: 'Predict' })).not.toBeChecked()
})

test('full storage is reported, and saving works again once there is room', async ({ page }) => {
  await openApp(page, '/presets')
  await page.evaluate(() => {
    for (let size = 1 << 22, count = 0; size > 0;) {
      try {
        localStorage.setItem(String(count++), 'x'.repeat(size))
      } catch {
        size >>= 1
      }
    }
  })
  await button(page, 'Apply: Live Singing').click()
  await expect(page.getByText('Your settings are not being saved')).toBeVisible()
  await saveAs(page, 'Hall')
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Not saved')

  await page.evaluate(() => localStorage.removeItem('0'))
  await button(page, 'Save').click()
  await expect(rows(page)).toHaveText([/^Hall/])
  await expect(page.getByText('Your settings are not being saved')).toBeHidden()
})

test('presets from a newer version are set aside, and the user is told', async ({ page }) => {
  const newer = '{"format":2,"banks":[]}'
  await page.addInitScript(
    ([key, text]) => localStorage.setItem(key, text),
    [`${PREFIX}presets.json`, newer]
  )
  await openApp(page, '/presets')
  await expect(page.getByText('from a newer version')).toBeVisible()
  await saveAs(page, 'Hall')
  await expect(rows(page)).toHaveCount(1)
  expect(await storedText(page, 'presets.set-aside-1.json')).toBe(newer)
})

test('a reset asks first, mutes, and keeps the presets', async ({ page }) => {
  const engine = () => page.evaluate(() => [fakeEngine.status.muted, fakeEngine.state.masterGainDb])
  await openApp(page, '/', { lastState: { masterGainDb: -20 } })
  await page.getByTestId('predict').click()
  await openTab(page, 'Presets')
  await saveAs(page, 'Hall')
  await openTab(page, 'Settings')
  await button(page, 'Reset all settings').click()
  expect(await engine()).toEqual([false, -20])

  await button(page, 'Mute and reset').click()
  await expect.poll(engine).toEqual([true, 0])
  await openTab(page, 'Presets')
  await expect(button(page, 'Apply: Hall')).toBeVisible()
})
