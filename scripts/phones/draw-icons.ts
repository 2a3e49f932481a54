import { chromium } from '@playwright/test'

import { chromiumOptions } from '@/e2e/support/chromium'
import { PALETTES } from '@/lib/theme/palette'

const { light, dark } = PALETTES

/** A flat response with one narrow notch, and above it the ring that it catches. */
function mark(line: string, ring: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="M15 41 H27 C44 41 46.5 56 50 80 C53.5 56 56 41 73 41 H85" fill="none"
      stroke="${line}" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
    <circle cx="50" cy="27" r="8" fill="${ring}"/>
  </g>`
}

function tile(cornerRadius: number): string {
  const ground = `<rect width="100" height="100" rx="${cornerRadius}" fill="${light.accent}"/>`
  return ground + mark(light.paper, dark.warn, 1)
}

// Android may crop an adaptive icon to a circle of two thirds of the width.
const IMAGES = [
  { name: 'icon', size: 1024, drawing: tile(0) },
  { name: 'favicon', size: 96, drawing: tile(20) },
  { name: 'adaptive-icon', size: 1024, drawing: mark(light.paper, dark.warn, 0.64) },
  { name: 'splash', size: 640, drawing: mark(light.ink, light.accent, 1) },
  { name: 'splash-dark', size: 640, drawing: mark(dark.ink, dark.accent, 1) },
]

async function drawAll(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions())
  const page = await browser.newPage()
  for (const { name, size, drawing } of IMAGES) {
    await page.setViewportSize({ width: size, height: size })
    await page.setContent(
      `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${drawing}</svg>`
    )
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true })
  }
  await browser.close()
}

void drawAll()
