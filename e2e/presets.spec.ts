import type { Page } from '@playwright/test'

import { installFakeEngine } from './support/fake-engine'
import { button, openTab, rows, saveAs } from './support/presets'
import { expect, openApp, seedFile, test } from './support/test'

const EMPTY = 'Save your first setup from the main screen.'

const label = (page: Page) => page.getByTestId('setup-label').filter({ visible: true }).first()

async function choose(page: Page, name: string, action: string) {
  await button(page, `More actions: ${name}`).click()
  await button(page, action).click()
}

test('acceptance 7: a Quick Setup is confirmed and named until a fader moves', async ({ page }) => {
  await openApp(page)
  await button(page, 'Speech/Sermon').click()
  await expect(page.getByTestId('toast')).toContainText('Speech/Sermon')
  await expect(label(page)).toHaveText('Speech/Sermon')

  await page.getByTestId('fader').press('ArrowDown')
  await expect(label(page)).toHaveText('Modified')

  await button(page, 'Venue').click()
  await page.getByRole('button', { name: /^Conference Room/ }).click()
  await expect(page.getByTestId('toast')).toContainText('Conference Room')
  await page.getByTestId('predict').click()
  await expect(page.getByTestId('predict')).toBeChecked()
  await expect(label(page)).toHaveText('Conference Room')
})

test('acceptance 8: a preset is saved, applied and deleted', async ({ page }) => {
  const ceiling = page.getByRole('slider', { name: 'Limiter: Ceiling' })
  await openApp(page, '/chain')
  await expect(ceiling).toBeEnabled()
  await ceiling.press('PageDown')
  await button(page, 'Save as preset').click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Youth Hall')
  await button(page, 'Save').click()
  await expect(rows(page)).toHaveText([/^Youth HallChanged .*20\d\d/])

  await openTab(page, 'Chain')
  await ceiling.press('PageDown')
  await expect(ceiling).toHaveAttribute('aria-valuenow', '-7')
  await openTab(page, 'Presets')
  await button(page, 'Apply: Youth Hall').click()
  await openTab(page, 'Chain')
  await expect(ceiling).toHaveAttribute('aria-valuenow', '-4')

  await openTab(page, 'Presets')
  await choose(page, 'Youth Hall', 'Delete')
  await button(page, 'Cancel').click()
  await choose(page, 'Youth Hall', 'Delete')
  await button(page, 'Delete').click()
  await expect(page.getByText(EMPTY)).toBeVisible()
})

test('acceptance 9: a name that differs only in case and spaces is refused', async ({ page }) => {
  await openApp(page, '/presets')
  await saveAs(page, 'Hall')
  await saveAs(page, ' hall ')
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
    'You already have a preset with this name.'
  )
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(' hall ')
  await button(page, 'Cancel').click()
  await expect(rows(page)).toHaveText([/^Hall/])
})

test('names stay text through rename, duplicate and overwrite', async ({ page }) => {
  const name = '<b>É</b> 🎤 {{name}} $t(presets:more) $&'
  await openApp(page, '/presets')
  await saveAs(page, 'Hall')
  await choose(page, 'Hall', 'Rename')
  await page.getByRole('textbox', { name: 'Name' }).fill(name)
  await page.keyboard.press('Enter')
  await expect(page.getByTestId('toast')).toHaveText(`Saved: ${name}`)

  await button(page, 'Apply: Live Singing').click()
  await choose(page, name, 'Overwrite with current settings')
  await expect(page.getByRole('dialog')).toContainText(`“${name}” will hold`)
  await button(page, 'Overwrite').click()
  await choose(page, name, 'Duplicate')
  await page.reload()
  await expect(rows(page)).toHaveCount(2)
  await expect(button(page, `In use: ${name}`)).toBeVisible()
})

test('a full list scrolls to its end and refuses one more', async ({ page }) => {
  const presets = Array.from({ length: 100 }, (_, index) => ({
    id: crypto.randomUUID(),
    name: `Room ${index + 1}`,
    state: {},
  }))
  await seedFile(page, 'presets', presets)
  await openApp(page, '/presets')
  await saveAs(page, 'One more')
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('100 presets')
  await button(page, 'Cancel').click()
  expect(await rows(page).count()).toBeLessThan(100)

  await expect(async () => {
    await page.getByTestId('preset-list').evaluate((list) => (list.scrollTop = list.scrollHeight))
    await expect(page.getByText('Small Meeting Room')).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [0] })
  await expect(rows(page).last()).toContainText('Room 100')
})

test('without the microphone, nothing that changes the sound can be used', async ({ page }) => {
  await installFakeEngine(page, { permission: 'blocked' })
  await openApp(page, '/chain')
  await expect(page.getByRole('switch', { disabled: true })).toHaveCount(7)
  for (const role of ['switch', 'slider', 'radio'] as const) {
    await expect(page.getByRole(role, { disabled: false })).toHaveCount(0)
  }
  await openTab(page, 'Presets')
  await expect(button(page, 'Apply: Speech/Sermon')).toBeDisabled()
})

test('a setup can be saved from Main', async ({ page }) => {
  await openApp(page)
  await button(page, 'Venue').click()
  await button(page, 'Save as preset').click()
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused()
  await page.keyboard.type('Chapel')
  await button(page, 'Save').click()
  await expect(rows(page)).toContainText(['Chapel'])
})
