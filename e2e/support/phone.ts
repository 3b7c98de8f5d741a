import { expect, type Locator, type Page } from '@playwright/test'
import type { Login } from '@/test/server/support/accounts'

/** Matches the request failures of a phone that is offline. */
export const OFFLINE_ERROR = /ERR_INTERNET_DISCONNECTED/

/** Drives the app in one browser context, as a user would. */
export class Phone {
  tapCount = 0

  private constructor(readonly page: Page) {}

  static async create(page: Page, apiUrl: string): Promise<Phone> {
    await page.addInitScript((url) => {
      if (location.protocol === 'http:') localStorage.setItem('dev.api-url', url)
    }, apiUrl)
    // A running preview's Fast Refresh would reload the page mid-test. An export skips the route,
    // because it replaces every WebSocket with a mock that can throw while the app closes one.
    if (!process.env.IS_APP_EXPORTED) {
      await page.context().routeWebSocket(/\/(hot|message)$/, () => undefined)
    }
    return new Phone(page)
  }

  getButton(name: string | RegExp): Locator {
    // A sheet renders after the screen that it covers.
    return this.page.getByRole('button', { name, exact: true }).last()
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true })
  }

  getHeading(name: string): Locator {
    return this.page.getByRole('heading', { name, exact: true })
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true })
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click()
    this.tapCount += 1
    // A sheet holds the keyboard focus until it has slid out.
    await this.page.locator('[data-testid=sheet][aria-hidden=true]').waitFor({ state: 'detached' })
  }

  async openTab(name: 'Today' | 'Entries' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', { name }).click()
    this.tapCount += 1
  }

  async launchApp(route = '/'): Promise<void> {
    await this.page.goto(`${process.env.APP_URL}${route}`)
  }

  async killApp(): Promise<void> {
    await this.page.goto('about:blank')
  }

  async findFirm(firmId: string): Promise<void> {
    await this.getField('Firm identifier').fill(firmId)
    await this.tapButton('Find firm')
  }

  /** Launches the app, connects to the firm and completes the hosted sign-in page. */
  async submitLogin(login: Login): Promise<void> {
    await this.launchApp()
    await this.findFirm(login.firmId)
    await this.tapButton('Continue to sign in')
    await this.submitHostedPage(login)
  }

  /** Taps Sign in and completes the page that it opens. */
  async submitHostedPage(login: Login): Promise<void> {
    const [hostedPage] = await Promise.all([
      this.page.waitForEvent('popup'),
      this.tapButton('Sign in'),
    ])
    await hostedPage.getByLabel('Email').fill(login.email)
    await hostedPage.getByLabel('Password', { exact: true }).fill(login.password)
    await hostedPage.getByRole('button', { name: 'Sign in', exact: true }).click()
  }

  /** Signs in and waits for Today. */
  async signIn(login: Login): Promise<void> {
    await this.submitLogin(login)
    await expect(this.getHeading('Today')).toBeVisible()
  }

  async searchMatters(query: string): Promise<void> {
    await this.tapButton(/^Matter/)
    await this.page.getByRole('searchbox', { name: 'Search matters' }).fill(query)
  }

  async chooseMatter(matterName: string): Promise<void> {
    await this.searchMatters(matterName)
    await this.tapButton(new RegExp(`^${matterName},`))
  }

  /** Opens a new time entry from Today and fills it in, without saving. */
  async fillTimeEntry({
    matterName = 'Series B Financing',
    hours = '0.5',
    narrative = 'Revise the term sheet',
  } = {}): Promise<void> {
    await this.tapButton('New time')
    await this.chooseMatter(matterName)
    await this.getField('Hours').fill(hours)
    await this.getField('Narrative').fill(narrative)
  }

  /** Opens a new expense from Today and fills it in, without saving. */
  async fillExpense(photos: { name: string; mimeType: string; buffer: Buffer }[]): Promise<void> {
    await this.tapButton('New expense')
    await this.chooseMatter('Series B Financing')
    await this.tapButton('Expense code')
    await this.tapButton(/E107/)
    await this.getField('Quantity').fill('3')
    await this.getField('Unit rate').fill('12.50')
    await this.getField('Description').fill('Courier to the court')
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapButton('Choose photo'),
    ])
    await fileChooser.setFiles(photos)
    await this.getButton(`Receipt ${photos.length}, not uploaded yet`).waitFor()
  }

  async goOffline(): Promise<void> {
    // An installed app needs no network to launch, so its own files stay reachable.
    await this.page.route(`${process.env.APP_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    )
    await this.page.context().setOffline(true)
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false)
  }
}
