import { expect, type Locator } from '@playwright/test'
import { DEV_LOGINS } from '@/test/server/support/accounts'
import { DESKTOP_VIEWPORT } from './screenshots/capture'
import { test } from './screenshots/console-fixtures'
import { enlargePageText } from './screenshots/large-text'

const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 }
const MIN_TOUCH_TARGET_SIZE = 44

/** Measures once the style sheets and fonts have loaded. */
async function listBounds(locator: Locator): Promise<DOMRect[]> {
  await locator.first().waitFor()
  await locator.page().waitForLoadState()
  return locator.evaluateAll(async (elements) => {
    await document.fonts.ready
    return elements.map((element) => element.getBoundingClientRect())
  })
}

test.use({ viewport: DESKTOP_VIEWPORT })

test.beforeEach(({ firmConsole }) => firmConsole.signIn(DEV_LOGINS.administrator))

test('a console search box that wraps at 200% text aligns left', async ({ page }) => {
  // Without a search, Overview has no search box until the month has a past working day.
  for (const pagePath of ['/console?search=a', '/console/audit']) {
    await page.goto(pagePath)
    await enlargePageText(page)

    const searchBox = page.getByRole('searchbox')
    const firstItem = page.locator('form', { has: searchBox }).locator('> :first-child')
    const [searchBounds] = await listBounds(searchBox)
    const [firstItemBounds] = await listBounds(firstItem)
    expect.soft(searchBounds, pagePath).toMatchObject({ x: firstItemBounds?.x })
  }
})

test('an open menu aligns with the sidebar when the window widens', async ({
  firmConsole,
  page,
}) => {
  const navigation = page.getByRole('navigation', { name: 'Console' })
  const expectedBounds = await listBounds(navigation)

  await page.setViewportSize(SMALL_PHONE_VIEWPORT)
  await firmConsole.clickButton('Menu')
  await page.setViewportSize(DESKTOP_VIEWPORT)

  expect(await listBounds(navigation)).toEqual(expectedBounds)
})

test('a form error has the border and font size of a notice', async ({
  firmConsole,
  page,
  expectedErrors,
}) => {
  expectedErrors.push(/^400 .*\/new$/)
  await page.goto('/console/people/new')

  await firmConsole.clickButton('Add person')

  await expect(page.getByRole('alert')).toHaveCSS('border-top-width', '1px')
  await expect(page.getByRole('alert')).toHaveCSS('font-size', '15px')
})

test('a console page at 200% text fits the width of a phone', async ({ page }) => {
  const viewport = { width: 390, height: 844 }
  await page.setViewportSize(viewport)

  for (const pagePath of ['/console', '/console/codes/matters', '/console/settings']) {
    await page.goto(pagePath)
    await enlargePageText(page)

    await expect(page.locator('html'), pagePath).toHaveJSProperty('scrollWidth', viewport.width)
  }
})

test.describe('on a small phone', () => {
  test.use({ viewport: SMALL_PHONE_VIEWPORT })

  test('the Review tabs and the Clear link have the minimum touch target width', async ({
    page,
  }) => {
    await page.goto('/console/review?show=expenses')

    const bounds = await listBounds(page.getByRole('link', { name: /^(Entries|By \w+|Clear)$/ }))

    expect(bounds.filter(({ width }) => width >= MIN_TOUCH_TARGET_SIZE)).toHaveLength(6)
  })

  test('the Menu button aligns with the right edge of the open menu', async ({
    firmConsole,
    page,
  }) => {
    await firmConsole.clickButton('Menu')

    const [buttonBounds] = await listBounds(page.getByRole('button', { name: 'Menu' }))
    const [navigationBounds] = await listBounds(page.getByRole('navigation', { name: 'Console' }))

    expect(buttonBounds).toMatchObject({ right: navigationBounds?.right })
  })

  test('the working days align in two columns', async ({ page }) => {
    await page.goto('/console/settings')

    const bounds = await listBounds(
      page.getByRole('group', { name: 'Working days' }).getByRole('checkbox'),
    )

    expect(new Set(bounds.map(({ x }) => x)).size).toBe(2)
  })

  test('an expense code in the billing guidelines can wrap after a slash', async ({ page }) => {
    await page.goto('/console/codes/clients')
    await page.getByRole('link', { name: 'Alder Logistics' }).click()
    await page.getByRole('link', { name: 'Edit guidelines' }).click()

    expect(await page.getByText('Arbitrators/mediators').innerHTML()).toContain('/<wbr>')
  })
})
