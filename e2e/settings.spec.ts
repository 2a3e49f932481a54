import { AxeBuilder } from '@axe-core/playwright'

import { version } from '../package.json'
import { installFakeEngine } from './support/fake-engine'
import { button, openTab, saveAs } from './support/presets'
import { expect, openApp, test } from './support/test'

test.beforeEach(({ page }) => installFakeEngine(page))

test('Chain Detail, Presets, Settings and Legal pass axe', async ({ page }) => {
  const expectNoViolations = async () =>
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([])

  await openApp(page, '/chain')
  await expect(page.getByRole('switch', { name: 'Limiter' })).toBeEnabled()
  await expectNoViolations()

  await openTab(page, 'Presets')
  await expectNoViolations()
  await saveAs(page, ' ')
  await expect(page.getByText('Enter a name.')).toBeVisible()
  await expectNoViolations()
  await button(page, 'Cancel').click()

  await openTab(page, 'Settings')
  await expectNoViolations()

  await page.getByRole('button', { name: /^Legal/ }).click()
  await expect(page.getByText(`Version ${version}`)).toBeVisible()
  await expectNoViolations()
  await page.getByRole('button', { name: /^pffft/ }).click()
  await expect(page.getByRole('dialog')).toContainText('Julien Pommier')
})

test('dragging a slider reaches the engine at once, and reaches both ends', async ({ page }) => {
  const ceiling = () => page.evaluate(() => fakeEngine.state.limiterCeilingDb)
  await openApp(page, '/chain')
  const slider = page.getByRole('slider', { name: 'Limiter: Ceiling' })
  await slider.scrollIntoViewIfNeeded()
  await expect(slider).toBeEnabled()
  const { x, y, width, height } = (await slider.boundingBox())!
  const trackY = y + height - 22

  await page.mouse.move(x + width * 0.89, trackY)
  await page.mouse.down()
  await page.mouse.move(x, trackY, { steps: 4 })
  await expect.poll(ceiling).toBe(-12)
  await page.mouse.move(x + width, trackY, { steps: 4 })
  await expect.poll(ceiling).toBe(-0.1)
  await page.mouse.up()
})
