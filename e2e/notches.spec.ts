import type { Page } from '@playwright/test'

import { tones, wavOf } from './support/microphone'
import { expect, openApp, test } from './support/test'

// The real engine, on Chromium's microphone. Each tone's RMS level is 20 dB over the whole noise's.
const overNoise = (frequenciesHz: number[]) => ({
  wav: () => wavOf(tones(frequenciesHz, { levelDb: -26, noiseDb: -49 })),
})

interface Drawn {
  mostBars: number
  mostLabels: number
  depthsDb: number[]
  lastHz: number
}

declare global {
  var drawn: Drawn
}

/** Reads the bars on every frame, against the scales as they are drawn, as a person would. */
async function watchBars(page: Page) {
  await page.getByTestId('notch-plot').waitFor()
  await page.evaluate(() => {
    const all = (id: string) => [
      ...document.querySelectorAll<SVGPathElement>(`[data-testid^="${id}"]`),
    ]
    const mark = (text: string) => {
      const box = [...all('notch-plot')[0].querySelectorAll('text')]
        .find((node) => node.textContent!.replace(/\s/, ' ') === text)!
        .getBBox()
      return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
    }
    globalThis.drawn = { mostBars: 0, mostLabels: 0, depthsDb: [], lastHz: 0 }
    const look = () => {
      const paths = all('notch-bars').filter((path) => path.getAttribute('d'))
      const bars = paths.flatMap((path) => path.getAttribute('d')!.match(/M/g))
      drawn.mostBars = Math.max(drawn.mostBars, bars.length)
      drawn.mostLabels = Math.max(drawn.mostLabels, all('notch-label').length)
      if (bars.length === 1) {
        const bar = paths[0].getBBox()
        const [low, high] = [mark('20 Hz').x, mark('20k').x]
        drawn.lastHz = 20 * 1000 ** ((bar.x + bar.width / 2 - low) / (high - low))
        drawn.depthsDb.push((-30 * bar.height) / (mark('−30').y - mark('0 dB').y))
      }
      requestAnimationFrame(look)
    }
    look()
  })
}

test.describe(() => {
  test.use({ microphone: overNoise([2500]) })

  test('acceptance 5: a 2.5 kHz tone gets one bar, which deepens to the max depth and no further', async ({
    page,
  }) => {
    await openApp(page, '/', { lastState: { notchMaxDepthDb: -18 } })
    await watchBars(page)
    const label = page.getByTestId('notch-label')
    await expect(label).toHaveText(/^2\.(49|50|51)\skHz−18\sdB.?$/)
    await expect(page.getByText('max −18')).toBeVisible()
    await page.waitForTimeout(1500)

    const { mostBars, depthsDb, lastHz } = await page.evaluate(() => drawn)
    expect(mostBars).toBe(1)
    expect(Math.abs(lastHz / 2500 - 1)).toBeLessThan(0.02)
    expect(depthsDb.at(-1)).toBeCloseTo(-18, 0)
    expect(Math.min(...depthsDb)).toBeGreaterThan(-18.2)

    // The tone is still there, so after Clear notches its notch starts again from the top.
    await page.evaluate(() => (drawn.depthsDb = []))
    await page.getByRole('button', { name: 'Clear notches' }).click()
    await page.waitForFunction(
      () => drawn.depthsDb.some((db) => db > -9) && drawn.depthsDb.at(-1)! < -17.5
    )
  })
})

test.describe(() => {
  test.use({ microphone: overNoise([430, 770, 1330, 2500, 3900, 6100]) })

  test('acceptance 6: with notchMax 4, six tones never show more than four bars', async ({
    page,
  }) => {
    await openApp(page, '/', { lastState: { notchMax: 4 } })
    await watchBars(page)
    await expect(page.getByText('4 of 4')).toBeVisible()
    await page.waitForTimeout(6000)
    expect(await page.evaluate(() => drawn)).toMatchObject({ mostBars: 4, mostLabels: 4 })
  })
})
