import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'

import { installFakeEngine } from './support/fake-engine'
import { expect, openApp, test } from './support/test'

const ESSENTIALS = [
  'predict',
  'predict-status',
  'mute',
  'meter-input',
  'meter-output',
  'fader',
  'notch-panel',
]
const gainDb = (page: Page) => page.evaluate(() => fakeEngine.state.masterGainDb)

async function expectInView(page: Page, ids: string[]) {
  for (const id of ids) await expect(page.getByTestId(id), id).toBeInViewport({ ratio: 0.99 })
}

function smallTargets(page: Page) {
  return page
    .locator('[role=button], [role=switch], [role=slider], [role=tab]')
    .evaluateAll((targets) =>
      targets
        .filter(
          (target) =>
            Math.min(target.getBoundingClientRect().width, target.getBoundingClientRect().height) <
            43.5
        )
        .map((target) => target.ariaLabel ?? target.textContent)
    )
}

test('everything is in view without scrolling, in German, in both orientations', async ({
  page,
}) => {
  await installFakeEngine(page, { learningMs: 0 })
  await openApp(page, '/', { language: 'de', lastState: { notchMax: 24 } })
  await page.getByTestId('predict').click()
  await page.evaluate(() => fakeEngine.simulateStatus({ heldBackDb: 12 }))

  for (const [width, height, count] of [
    [390, 844, 24],
    [844, 390, 24],
    [360, 640, 6],
    [768, 1024, 24],
  ]) {
    await page.setViewportSize({ width, height })
    await page.evaluate((length) => {
      fakeEngine.simulateNotches(
        Array.from({ length }, (_, step) => ({ freqHz: 200 * 1.2 ** step, depthDb: -9 }))
      )
    }, count)
    await expect(page.getByTestId('notch-label')).toHaveCount(count)
    await expectInView(page, [...ESSENTIALS, 'holding-back'])
    expect(await smallTargets(page)).toEqual([])
  }
  await expect(page.getByTestId('predict-status')).toHaveText(/^unterdrückt 12\sdB$/)
})

test('a banner moves no control, even on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 })
  await installFakeEngine(page)
  await openApp(page, '/', { language: 'de' })
  await expect(page.getByTestId('mute')).toBeEnabled()
  const places = () =>
    Promise.all(['mute', 'fader'].map((id) => page.getByTestId(id).boundingBox()))
  const before = await places()

  await page.evaluate(() => {
    fakeEngine.simulatePlugIn()
    fakeEngine.simulateUnplug()
  })
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 0.99 })
  expect(await places()).toEqual(before)
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([])
})

test.describe('the fader', () => {
  test.use({ hasTouch: true })

  test('ignores a stray tap, and a drag moves it by the distance dragged', async ({ page }) => {
    await installFakeEngine(page)
    await openApp(page, '/', { lastState: { masterGainDb: -30 } })
    const fader = page.getByRole('slider', { name: 'Master gain' })
    await expect(fader).toBeEnabled()
    const { x, y, width } = (await fader.boundingBox())!
    const drag = async (from: number, by: number) => {
      await page.mouse.move(x + from, y + 16)
      await page.mouse.down()
      await page.mouse.move(x + from + by, y + 16, { steps: 10 })
      await page.mouse.up()
    }

    for (const along of [0.5, 0.75, 0.97]) {
      await page.touchscreen.tap(x + width * along, y + 16)
      await page.mouse.click(x + width * along, y + 16)
    }
    await drag(width * 0.9, 4)
    expect(await gainDb(page)).toBe(-30)

    await drag(width * 0.75, 30)
    expect(await gainDb(page)).toBeGreaterThan(-28)
    expect(await gainDb(page)).toBeLessThan(-22)

    await drag(width * 0.9, -width)
    await page.getByRole('button', { name: 'Raise the gain by 1 dB' }).tap()
    await fader.press('ArrowUp')
    await expect(fader).toHaveAttribute('aria-valuetext', /^−58\.5\sdB$/)
    expect(await gainDb(page)).toBe(-58.5)
  })
})

test('Predict and Mute work from the keyboard, and the status leads to Help', async ({ page }) => {
  await installFakeEngine(page, { learningMs: 60_000 })
  await openApp(page)
  const predict = page.getByRole('switch', { name: 'Predict' })
  await expect(predict).toBeEnabled()
  await predict.press('Space')
  await expect(predict).toBeChecked()

  await page.getByRole('button', { name: 'Mute', exact: true }).press('Space')
  await predict.press('Enter')
  await expect(predict).not.toBeChecked()
  await predict.press('Enter')
  await expect(page.getByRole('button', { name: 'Unmute' })).toBeVisible()

  await page.getByRole('button', { name: 'learning the room…' }).press('Enter')
  await expect(page).toHaveURL(/\/help\/learning$/)
})
