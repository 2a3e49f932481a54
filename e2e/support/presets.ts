import type { Page } from '@playwright/test'

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true })

/** The rows of the user's own presets. */
export const rows = (page: Page) => page.getByTestId('user-preset')

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click()

export async function saveAs(page: Page, name: string) {
  await button(page, 'New from current').click()
  await page.getByRole('textbox', { name: 'Name' }).fill(name)
  await button(page, 'Save').click()
}
