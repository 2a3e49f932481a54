import { expect, type Page } from '@playwright/test'

export const CANCELLING = /^cancelling \d+\sdB$/

/** Learning takes 15 s of speech, and the voice has pauses. */
export const LEARNING = { timeout: 45_000 }

export async function meterDb(page: Page, source: 'input' | 'output') {
  const meter = page.getByTestId(`meter-${source}`).filter({ visible: true })
  return Number(await meter.getAttribute('aria-valuenow'))
}

export async function expectInput(page: Page) {
  await expect.poll(() => meterDb(page, 'input')).toBeGreaterThan(-60)
}

export async function moveFaderTo(page: Page, db: number) {
  const fader = page.getByTestId('fader')
  for (;;) {
    const awayDb = db - Number(await fader.getAttribute('aria-valuenow'))
    if (awayDb === 0) return
    if (Math.abs(awayDb) >= 3) await fader.press(awayDb > 0 ? 'PageUp' : 'PageDown')
    else await fader.press(awayDb > 0 ? 'ArrowUp' : 'ArrowDown')
  }
}

/** Makes one choice in Audio Devices and comes back to Main. */
export async function chooseDevice(page: Page, name: RegExp, list = 'Input') {
  await page.getByRole('button', { name: 'Audio Devices' }).click()
  await page
    .getByRole('radiogroup', { name: list, exact: true })
    .getByRole('radio', { name })
    .click()
  await page.getByRole('button', { name: 'Back' }).click()
}
