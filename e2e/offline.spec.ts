import type { BrowserContext, Page } from '@playwright/test'

import { chooseDevice, expectInput } from './support/main-screen'
import { tones, wavOf } from './support/microphone'
import { button, openTab, rows, saveAs } from './support/presets'
import { test } from './support/static-site'
import { expect, openApp } from './support/test'

test.use({ serviceWorkers: 'allow', microphone: { wav: () => wavOf(tones([2500])) } })

const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true }).filter({ visible: true }).first()

/** Collects every request, the service worker's included, that strays from the app or fails. */
function watchNetwork(context: BrowserContext, appUrl: string) {
  const problems: string[] = []
  context.on('request', (request) => {
    const url = request.url()
    const own = [appUrl, 'data:', 'blob:'].some((prefix) => url.startsWith(prefix))
    if (!own) problems.push(`left the app: ${url}`)
  })
  context.on('requestfailed', (request) => {
    const reason = request.failure()?.errorText
    // Leaving a page aborts whatever it was still loading.
    if (reason !== 'net::ERR_ABORTED') problems.push(`${reason}: ${request.url()}`)
  })
  context.on('response', (response) => {
    if (response.status() >= 400) problems.push(`${response.status()}: ${response.url()}`)
  })
  for (const page of context.pages()) {
    page.on('websocket', (socket) => problems.push(`opened a socket: ${socket.url()}`))
  }
  return problems
}

async function untilCached(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller)
}

test('acceptance 12: every screen works offline, and no request leaves the app', async ({
  context,
  page,
  site,
}) => {
  const problems = watchNetwork(context, site.url)
  await page.goto(site.url)
  await untilCached(page)
  await site.stop()
  await context.setOffline(true)
  await page.reload()

  await test.step('Welcome', async () => {
    for (let step = 1; step < 4; step += 1) await button(page, 'Continue').click()
    await button(page, 'Use built-in mic').click()
    await button(page, 'Got it').click()
  })

  await test.step('Main, on the real engine', async () => {
    await expect(page.getByTestId('notch-label').first()).toContainText(/2\.[45]\d/)
    await page.getByTestId('predict').click()
    await expect(page.getByTestId('predict-status')).toHaveText('learning the room…')
    await button(page, 'Speech/Sermon').click()
    await expect(page.getByTestId('toast')).toContainText('Speech/Sermon')
  })

  await test.step('Chain and Presets, with a reload', async () => {
    await openTab(page, 'Chain')
    await page.getByRole('slider', { name: 'Limiter: Ceiling' }).press('PageDown')
    await openTab(page, 'Presets')
    await saveAs(page, 'Hall')
    await page.reload()
    await expect(rows(page)).toHaveText([/^Hall/])
  })

  await test.step('Settings and Legal', async () => {
    await openTab(page, 'Settings')
    await page.getByRole('button', { name: /^Legal/ }).click()
    await expect(heading(page, 'Privacy')).toBeVisible()
  })

  await test.step('Help, opened by its address', async () => {
    await page.goto(`${site.url}help`)
    await expect(heading(page, 'Help')).toBeVisible()
    await page.goto(`${site.url}help/limiter`)
    await expect(heading(page, 'Limiter')).toBeVisible()
  })

  await test.step('Audio Devices and the Practice room', async () => {
    await page.goto(site.url)
    await chooseDevice(page, /Practice room/)
    await expect(page.getByTestId('practice-banner')).toBeVisible()
    await expectInput(page)
  })

  expect(problems).toEqual([])
})

test.describe('the archive under a sub-path', () => {
  // It has a space and an accent, and ends in the name of one of the app's own routes.
  test.use({ subPath: 'église sound/help/' })

  test('opens at any screen, runs the engine and reloads offline', async ({
    context,
    page,
    site,
  }) => {
    const problems = watchNetwork(context, site.url)
    await openApp(page, `${site.url}presets`)
    await expect(heading(page, 'Presets')).toBeVisible()

    await openTab(page, 'Main')
    await expect(page).toHaveURL(site.url)
    await expectInput(page)
    const fonts = await page.evaluate(() => [...document.fonts].map((font) => font.status))
    expect(new Set(fonts)).toEqual(new Set(['loaded']))

    await untilCached(page)
    await site.stop()
    await openTab(page, 'Settings')
    await expect(page).toHaveURL(`${site.url}settings`)
    await page.reload()
    await expect(heading(page, 'Settings')).toBeVisible()

    await page.goto(`${site.url}index.html`)
    await expectInput(page)
    expect(problems).toEqual([])
  })
})
