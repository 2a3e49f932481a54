import type { Page } from '@playwright/test'

import { installFakeEngine } from './support/fake-engine'
import { expectInput } from './support/main-screen'
import { expect, openApp, seedFile, test } from './support/test'

const tap = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click()
const headline = (page: Page) => page.getByRole('heading', { level: 1 })
const saved = (page: Page) =>
  page.evaluate(
    () =>
      JSON.parse(localStorage.getItem('feedback-suppression-audio/settings.json') ?? '{}').settings
  )

async function openStep(page: Page, welcomeStep: number) {
  await seedFile(page, 'settings', { welcomeStep })
  await page.goto('/')
}

test.describe('on a fresh install', () => {
  test.beforeEach(({ context }) => context.clearPermissions())

  test('acceptance 1: Welcome in French leads to Main in French, also after a relaunch', async ({
    page,
  }) => {
    await page.goto('/')
    await page.getByRole('radio', { name: 'Français' }).click()
    await expect(headline(page)).toHaveText('Plus de voix, sans le larsen.')
    await tap(page, 'Continuer')
    await tap(page, 'Continuer')
    await tap(page, 'Autoriser le micro')
    await expectInput(page)
    await tap(page, 'Utiliser le micro intégré')
    await expect(page.getByRole('dialog')).toContainText('peut siffler très fort')
    await tap(page, 'Compris')
    await expect(page.getByText('Aucun larsen détecté')).toBeVisible()
    await expect(page.getByTestId('first-run-hint')).toContainText('Choisissez un réglage rapide')

    await expect.poll(() => saved(page)).toMatchObject({ language: 'fr', onboardingDone: true })
    await page.reload()
    await page.getByRole('tab', { name: 'Réglages', exact: true }).click()
    await expect(page.getByRole('button', { name: 'Langue Français' })).toBeVisible()
    await expect(page.locator('html')).toHaveAttribute('lang', 'fr')
  })
})

test.describe('when the microphone is refused', () => {
  test.use({ allowMicrophone: false })
  test.beforeEach(({ context }) => context.clearPermissions())

  test('acceptance 2: Main opens with the banner and Predict disabled', async ({
    page,
    context,
  }) => {
    await openStep(page, 2)
    await tap(page, 'Allow microphone')
    await expect(page.getByRole('alert')).toContainText(/blocked|declined/)
    await tap(page, 'Continue')
    await tap(page, 'Finish')
    const predict = page.getByRole('switch', { name: 'Predict' })
    await expect(predict).toBeDisabled()
    await expect(page.getByRole('alert')).toContainText(/blocked|declined/)

    await page.getByRole('alert').getByRole('button', { name: /^Help/ }).click()
    await expect(page.getByRole('heading', { name: 'The microphone is not allowed' })).toBeVisible()
    await tap(page, 'Back')

    await context.grantPermissions(['microphone'])
    await expect(predict).toBeEnabled()
    await expect(page.getByRole('alert')).toHaveCount(0)
    await expectInput(page)
  })

  test('skipping leads on, as far as the Practice room', async ({ page }) => {
    await openStep(page, 2)
    await tap(page, 'Not now')
    await page.getByRole('button', { name: 'Try the Practice room' }).click()
    await expect(page.getByRole('switch', { name: 'Predict' })).toBeEnabled()
    await expectInput(page)
  })
})

test.describe('on a German phone', () => {
  test.use({ locale: 'de-AT' })

  test('German is preselected, and closing halfway loses nothing', async ({ page }) => {
    await page.goto('/')
    await expect(page.getByRole('radio', { name: 'Deutsch' })).toBeChecked()
    await page.getByRole('radio', { name: 'Español' }).click()
    await tap(page, 'Continuar')
    await page.reload()
    await expect(page.getByRole('progressbar')).toHaveAccessibleName('Paso 2 de 4')
    await tap(page, 'Atrás')
    await expect(page.getByRole('radio', { name: 'Español' })).toBeChecked()
  })
})

test('an interface is named and put to use as it is plugged in', async ({ page }) => {
  await installFakeEngine(page)
  await openStep(page, 3)
  await expect(page.getByText('Waiting for a USB interface…')).toBeVisible()
  await page.evaluate(() => fakeEngine.simulatePlugIn())
  await expect(page.getByText('Stage Box 2x2')).toBeVisible()
  await tap(page, 'Finish')
  await expect(page.getByTestId('first-run-hint')).toBeVisible()
  expect(
    await page.evaluate(() => [fakeEngine.inputId, fakeEngine.outputId, fakeEngine.status.muted])
  ).toEqual(['usb:Stage Box 2x2', 'usb:Stage Box 2x2', true])
})

test('the built-in mic works after an interface was pulled out again', async ({ page }) => {
  await installFakeEngine(page)
  await openStep(page, 3)
  await expect(page.getByText('Waiting for a USB interface…')).toBeVisible()
  await page.evaluate(() => fakeEngine.simulatePlugIn())
  await expect(page.getByText('Stage Box 2x2')).toBeVisible()
  await page.evaluate(() => fakeEngine.simulateUnplug())
  await tap(page, 'Use built-in mic')
  await tap(page, 'Got it')
  await expect(page.getByTestId('first-run-hint')).toBeVisible()
  await expect.poll(() => saved(page)).toMatchObject({ onboardingDone: true, inputDeviceId: null })
})

test('replaying Welcome and changing language leave live audio alone', async ({ page }) => {
  await installFakeEngine(page)
  await openApp(page)
  await page.getByRole('switch', { name: 'Predict' }).click()
  await expect(page.getByTestId('predict-status')).toContainText('cancelling')
  const changes = await page.evaluateHandle(() => {
    const seen: unknown[] = []
    fakeEngine.simulatePlugIn()
    fakeEngine.addListener('status', (status) => seen.push(status))
    return seen
  })

  await tap(page, 'Help')
  await page.getByRole('button', { name: 'Replay Welcome' }).click()
  for (const name of ['Continue', 'Continue', 'Continue', 'Finish']) await tap(page, name)
  await tap(page, 'Language')
  await page.getByRole('radio', { name: 'Português' }).click()

  await expect(page.getByTestId('predict-status')).toContainText('cancelando')
  expect(await changes.jsonValue()).toEqual([])
})

test('the loop moves, and is still when motion is reduced', async ({ page }) => {
  const dots = page.getByRole('img').locator('[stroke-dasharray]').first()
  const offset = () => dots.evaluate((path) => getComputedStyle(path).strokeDashoffset)
  await openStep(page, 1)
  await expect.poll(offset).not.toBe(await offset())

  await page.emulateMedia({ reducedMotion: 'reduce' })
  await page.reload()
  const atRest = await offset()
  await page.waitForTimeout(500)
  expect([atRest, await offset()]).toEqual(['0px', '0px'])
})
