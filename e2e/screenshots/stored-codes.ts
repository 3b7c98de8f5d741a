import type { Page } from '@playwright/test'

/** Makes the next launch download the code lists again. */
export function removeStoredCodes(page: Page): Promise<void> {
  return page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes('codes/'))
      .forEach((key) => localStorage.removeItem(key)),
  )
}
