import { readFile } from 'node:fs/promises'
import { expect, type Page } from '@playwright/test'
import type { Login } from '@/test/server/support/accounts'

/** Drives the console in one browser context, as an administrator would. */
export class FirmConsole {
  constructor(readonly page: Page) {}

  async clickButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click()
  }

  async setPassword(link: string, password: string): Promise<void> {
    await this.page.goto(link)
    await this.page.getByLabel('New password', { exact: true }).fill(password)
    await this.clickButton('Set password')
    await expect(this.page.getByLabel('New password', { exact: true })).toBeHidden()
  }

  async signIn(login: Login): Promise<void> {
    await this.page.goto('/console')
    await this.page.getByLabel('Firm identifier').fill(login.firmId)
    await this.page.getByLabel('Email').fill(login.email)
    await this.page.getByLabel('Password', { exact: true }).fill(login.password)
    await this.clickButton('Sign in')
    await expect(this.page.getByRole('heading', { name: 'Overview' })).toBeVisible()
  }

  async previewMatters(csv: string): Promise<void> {
    await this.page.goto('/console/codes/matters/import')
    await this.page
      .getByLabel('File', { exact: true })
      .setInputFiles({ name: 'matters.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) })
    await this.clickButton('Preview')
  }

  async importMatters(csv: string): Promise<void> {
    await this.previewMatters(csv)
    await this.clickButton(/^Import \d+ rows?$/)
    await expect(this.page.getByRole('status')).toBeVisible()
  }

  /** Returns the new timekeeper's set-password link. */
  async addTimekeeper(name: string, email: string): Promise<string> {
    await this.page.goto('/console/people/new')
    await this.page.getByLabel('Name', { exact: true }).fill(name)
    await this.page.getByLabel('Email', { exact: true }).fill(email)
    await this.clickButton('Add person')
    return this.page.getByRole('code').innerText()
  }

  async rejectEntry(narrative: string, reason: string): Promise<void> {
    await this.page.goto('/console')
    await this.page.getByRole('link', { name: 'Review entries' }).click()
    await this.page.getByRole('row', { name: narrative }).getByRole('checkbox').check()
    await this.page.getByLabel('Reason').fill(reason)
    await this.clickButton('Reject 1 entry')
    await expect(this.page.getByRole('status')).toContainText('1 entry rejected')
  }

  /** Creates the next batch and returns the text of its CSV file. */
  async exportCsv(): Promise<string> {
    await this.page.getByRole('link', { name: 'Export', exact: true }).click()
    await this.clickButton('Create batch')
    await expect(this.page.getByRole('status')).toContainText('is ready to download')
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.page.getByRole('link', { name: 'as CSV' }).first().click(),
    ])
    return new TextDecoder().decode(await readFile(await download.path()))
  }
}
