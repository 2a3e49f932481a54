import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'

import { installFakeEngine } from './support/fake-engine'
import { expect, openApp, test } from './support/test'

const ONE_OCTAVE_HZ = Array.from({ length: 10 }, (_, step) => 2000 * 2 ** (step / 10))
const CROWD_HZ = [
  20,
  125,
  250,
  400,
  630,
  800,
  1240,
  1600,
  ...ONE_OCTAVE_HZ,
  5000,
  6300,
  8000,
  10200,
  12500,
  20000,
]

async function show(page: Page, frequenciesHz: number[]) {
  await page.evaluate((all) => {
    fakeEngine.simulateNotches(
      all.map((freqHz, index) => ({
        freqHz,
        depthDb: -30 + 3 * (index % 4),
        state: index % 3 === 2 ? 'releasing' : 'active',
        lastTriggerMs: index % 3 === 0 ? 0 : 9000,
      }))
    )
  }, frequenciesHz)
  await expect(page.getByTestId('notch-label')).toHaveCount(frequenciesHz.length)
}

async function openDisplay(page: Page, language: string) {
  await installFakeEngine(page)
  await openApp(page, '/', { language, lastState: { notchMax: 24, notchMaxDepthDb: -30 } })
  await page.getByTestId('notch-plot').waitFor()
}

/** Every piece of text in the panel that is too small, cut off, wrapped or on top of another. */
function flawsInText(page: Page) {
  return page.getByTestId('notch-panel').evaluate((panel) => {
    const frame = panel.getBoundingClientRect()
    const walker = document.createTreeWalker(panel, NodeFilter.SHOW_TEXT)
    const pieces = []
    while (walker.nextNode()) {
      const range = document.createRange()
      range.selectNodeContents(walker.currentNode)
      const { left, right, top, bottom } = range.getBoundingClientRect()
      const size = parseFloat(getComputedStyle(walker.currentNode.parentElement!).fontSize)
      const spare = (bottom - top - size) / 2
      const inLabel = walker.currentNode.parentElement!.closest('[role=listitem]')
      const lines = inLabel ? range.getClientRects().length : 1
      pieces.push({
        text: walker.currentNode.textContent,
        size,
        lines,
        left,
        right,
        top: top + spare,
        bottom: bottom - spare,
      })
    }
    return pieces.flatMap((a, position) => [
      ...(a.size < 12 ? [`${a.text} is small`] : []),
      ...(a.lines > 1 ? [`${a.text} wraps`] : []),
      ...(a.left < frame.left || a.right > frame.right || a.bottom > frame.bottom
        ? [`${a.text} is cut`]
        : []),
      ...pieces
        .slice(position + 1)
        .filter(
          (b) =>
            a.left < b.right + 2 && b.left < a.right + 2 && a.top < b.bottom && b.top < a.bottom
        )
        .map((b) => `${a.text} touches ${b.text}`),
    ])
  })
}

test('no label is small, cut or overlapped, however crowded the bank', async ({ page }) => {
  await openDisplay(page, 'de')
  for (const [width, height] of [
    [360, 640],
    [390, 844],
    [844, 390],
    [640, 360],
    [1024, 768],
  ]) {
    await page.setViewportSize({ width, height })
    for (const frequenciesHz of [
      [],
      [20],
      [20000],
      ONE_OCTAVE_HZ.slice(0, 6),
      ONE_OCTAVE_HZ,
      CROWD_HZ,
    ]) {
      await show(page, frequenciesHz)
      const message = `${frequenciesHz.length} notches at ${width}×${height}`
      await expect.poll(() => flawsInText(page), { message, timeout: 3000 }).toEqual([])
    }
  }
})

test.describe('on a 360-point touch screen with 24 notches', () => {
  test.use({ viewport: { width: 360, height: 800 }, hasTouch: true })

  test.beforeEach(async ({ page }) => {
    await openDisplay(page, 'en')
    await show(page, CROWD_HZ)
  })

  test('every bar can be pinned by its label, and ten in one octave from the plot too', async ({
    page,
  }) => {
    const tooltip = page.getByTestId('notch-tooltip')
    const labels = await page.getByTestId('notch-label').all()
    const frequencies = []
    for (const label of labels) {
      const [frequency, depth, phase] = (await label.getAttribute('aria-label'))!.split(', ')
      frequencies.push(frequency)
      await label.tap()
      await expect(tooltip).toHaveText(`${frequency}${depth} · ${phase}`)
      await expect(tooltip).toBeInViewport({ ratio: 1 })
    }
    await labels[23].tap()
    await expect(tooltip).toBeHidden()

    const plot = page.getByRole('slider', { name: 'Pinned notch' })
    const from = (await plot.getByText('2k', { exact: true }).boundingBox())!
    const reached = []
    for (let tap = 0; tap < 10; tap++) {
      const before = (await plot.getAttribute('aria-valuetext'))!
      await page.touchscreen.tap(from.x + from.width / 2 + 13, from.y - 40)
      await expect(plot).not.toHaveAttribute('aria-valuetext', before)
      reached.push((await plot.getAttribute('aria-valuetext'))!.split(', ')[0])
    }
    expect(reached.sort()).toEqual(frequencies.slice(8, 18))
  })

  test('a keyboard and a screen reader get every notch, and a pin goes with its notch', async ({
    page,
  }) => {
    const list = page.getByRole('list', { name: 'Active Notches' })
    await expect(list.getByRole('listitem').nth(1)).toHaveAccessibleName(/^125\sHz, −27\sdB, held$/)

    const plot = page.getByRole('slider', { name: 'Pinned notch' })
    for (let press = 0; press < 3; press++) await plot.press('ArrowRight')
    await expect(page.getByTestId('notch-tooltip')).toHaveText(/^250\sHz−24\sdB · releasing$/)
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme })
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([])
    }

    await show(page, CROWD_HZ.slice(0, 2))
    await expect(page.getByTestId('notch-tooltip')).toBeHidden()
  })
})
