import { expect } from '@playwright/test'
import { DEV_LOGINS } from '@/test/server/support/accounts'
import { DESKTOP_VIEWPORT } from './screenshots/capture'
import { test } from './screenshots/console-fixtures'
import { enlargePageText } from './screenshots/large-text'

test.use({ viewport: DESKTOP_VIEWPORT })

test('a console search box that wraps at 200% text aligns left', async ({ firmConsole, page }) => {
  await firmConsole.signIn(DEV_LOGINS.administrator)

  for (const pagePath of ['/console', '/console/audit']) {
    await page.goto(pagePath)
    await enlargePageText(page)

    const searchBox = page.getByRole('searchbox')
    const firstItem = page.locator('form', { has: searchBox }).locator('> :first-child')
    const [searchBounds, firstItemBounds] = await Promise.all([
      searchBox.boundingBox(),
      firstItem.boundingBox(),
    ])
    expect.soft(searchBounds, pagePath).toMatchObject({ x: firstItemBounds?.x })
  }
})
