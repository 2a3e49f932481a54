import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'

import { installFakeEngine } from './support/fake-engine'
import { expect, openApp, test } from './support/test'

async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze()
  expect(violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([])
}

test('a search without accents finds its topic, and is still there after Back', async ({
  page,
}) => {
  await openApp(page, '/help', { language: 'fr' })
  await page.getByRole('searchbox').fill(' ECHO ')
  await page.getByRole('button', { name: 'Il y a un écho' }).click()
  await expect(page.getByRole('listitem').first()).toContainText('Direct Monitor')
  await page.getByRole('button', { name: 'Retour', exact: true }).click()
  await expect(page.getByRole('searchbox')).toHaveValue(' ECHO ')
})

test('an unknown topic opens the index, and a fruitless search offers the symptoms', async ({
  page,
}) => {
  await openApp(page, '/help/nonsense')
  await page.getByRole('searchbox').fill('xylophone')
  await expect(page.getByText('Nothing found for “xylophone”')).toBeVisible()
  await expect(page.getByRole('button', { name: 'There is no sound' })).toBeVisible()
})

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe, ${colorScheme}, on a small phone`, () => {
    test.use({ colorScheme, viewport: { width: 360, height: 640 } })

    test('Welcome', async ({ page }) => {
      await installFakeEngine(page, { permission: 'undetermined', answer: 'blocked' })
      await page.goto('/')
      for (const name of [
        'Continue',
        'Continue',
        'Allow microphone',
        'Continue',
        'Use built-in mic',
      ]) {
        if (name === 'Use built-in mic')
          await page.evaluate(() => fakeEngine.simulatePermission('granted'))
        const button = page.getByRole('button', { name, exact: true })
        await expect(button).toBeEnabled()
        await expectAccessible(page)
        await button.click()
        await page.mouse.move(0, 0)
      }
      await expect(page.getByRole('dialog')).toBeVisible()
      await expectAccessible(page)
    })

    test('Help', async ({ page }) => {
      await openApp(page, '/help')
      await expect(page.getByRole('searchbox')).toBeVisible()
      await expectAccessible(page)
      await page.getByRole('searchbox').fill('mixer')
      await expectAccessible(page)
      await page.getByRole('button', { name: 'Wiring through a mixer' }).click()
      await expect(page.getByRole('img', { name: /mixer/ })).toBeVisible()
      await expectAccessible(page)
    })

    test('the permission banner and the language picker', async ({ page }) => {
      await installFakeEngine(page, { permission: 'blocked' })
      await openApp(page)
      await expect(page.getByRole('alert')).toContainText('icon beside the web address')
      await expectAccessible(page)
      await page.getByRole('button', { name: 'Language' }).click()
      await expect(page.getByRole('dialog')).toBeVisible()
      await expectAccessible(page)
    })
  })
}
