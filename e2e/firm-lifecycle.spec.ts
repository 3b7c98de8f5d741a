import { SERVER_SETUP_TIMEOUT_MS } from '@/test/server/support/go-server'
import { collectBrowserErrors } from './support/browser-errors'
import { setClockToStartOfDay } from './support/clock'
import { FirmConsole } from './support/firm-console'
import { expect, test as base } from './support/fixtures'
import { Phone } from './support/phone'
import { bridgePreview } from './support/preview-bridge'
import { withProductionServer, type ProductionServer } from './support/production-server'

const ADMINISTRATOR = { firmId: 'ashby', email: 'ada@ashby.example', password: 'ada-test-password' }
const TIMEKEEPER = { firmId: 'ashby', email: 'sam@ashby.example', password: 'sam-test-password' }
const MATTERS_CSV = `Client Number,Client Name,Matter Number,Matter Name,Status,Billable
00417,Müller Präzision GmbH,0011,Supply Arbitration,Open,Yes
00520,Brightwell Labs,0012,Series B Financing,Open,Yes
`

const test = base.extend<{ productionServer: ProductionServer; firmConsole: FirmConsole }>({
  productionServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    ({}, provideFixture) => withProductionServer(provideFixture),
    { timeout: SERVER_SETUP_TIMEOUT_MS },
  ],
  phone: async ({ context, page, productionServer }, provideFixture) => {
    await bridgePreview(context, productionServer.url)
    await provideFixture(await Phone.create(page, productionServer.url))
    // The app would otherwise keep syncing while the server stops.
    await page.close()
    await context.unrouteAll({ behavior: 'ignoreErrors' })
  },
  firmConsole: async ({ browser, productionServer }, provideFixture) => {
    const viewport = { width: 1280, height: 800 }
    const context = await browser.newContext({ baseURL: productionServer.url, viewport })
    const errors = collectBrowserErrors(context)
    await provideFixture(new FirmConsole(await context.newPage()))
    await context.close()
    expect(errors).toEqual([])
  },
})

test.use({ ignoreHTTPSErrors: true })

test.beforeEach(({ context }) => setClockToStartOfDay(context))

/** Returns the administrator's set-password link. */
async function createFirm(server: ProductionServer): Promise<string> {
  const output = await server.runTenths(
    'create-firm',
    `--id=${ADMINISTRATOR.firmId}`,
    '--name=Ashby LLP',
    '--admin-name=Ada Ashby',
    `--admin-email=${ADMINISTRATOR.email}`,
  )
  const link = /https:\S+/.exec(output)?.[0]
  if (!link) throw new Error(`create-firm printed no link: ${output}`)
  return link
}

/** Returns each row by header. No value in this test contains a comma or a quote. */
function parseCsv(text: string): Record<string, string | undefined>[] {
  const [headers = [], ...rows] = text
    .trim()
    .split('\n')
    .map((line) => line.split(','))
  return rows.map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]])))
}

test('a new firm exports a rejected and corrected entry once', async ({
  productionServer,
  firmConsole,
  phone,
}) => {
  await test.step('create the firm and sign its administrator in', async () => {
    await firmConsole.setPassword(await createFirm(productionServer), ADMINISTRATOR.password)
    await firmConsole.signIn(ADMINISTRATOR)
  })

  await test.step('import matters and add a timekeeper', async () => {
    await firmConsole.importMatters(MATTERS_CSV)
    const link = await firmConsole.addTimekeeper('Sam Reyes', TIMEKEEPER.email)
    await firmConsole.setPassword(link, TIMEKEEPER.password)
  })

  const firstRelease = await test.step('release time from the app', async () => {
    await phone.signIn(TIMEKEEPER)
    await phone.fillTimeEntry({
      matterName: 'Supply Arbitration',
      hours: '1.5',
      narrative: 'Work on the file',
    })
    const [push] = await Promise.all([
      phone.page.waitForRequest('**/entries/push'),
      phone.tapButton('Release'),
    ])
    await expect(phone.getButton(/^Supply Arbitration, 1\.5 h, Released/)).toBeVisible()
    return push.postDataJSON().mutations[0].entry
  })

  await test.step('reject it in the console', async () => {
    await firmConsole.rejectEntry('Work on the file', 'Name the document you worked on')
  })

  await test.step('correct it and release it again', async () => {
    await phone.tapButton(/^Supply Arbitration, 1\.5 h, Rejected/)
    await expect(phone.getText('Name the document you worked on').last()).toBeVisible()
    await phone.getField('Hours').fill('1.2')
    await phone.getField('Narrative').fill('Draft the statement of claim')
    await phone.tapButton('Release')
    await expect(phone.getButton(/^Supply Arbitration, 1\.2 h, Released/)).toBeVisible()
  })

  expect(parseCsv(await firmConsole.exportCsv())).toMatchObject([
    {
      'Row Type': 'entry',
      'Entry ID': firstRelease.id,
      'Release Number': '2',
      'Batch Number': '1',
      Date: firstRelease.date,
      Timekeeper: 'Sam Reyes',
      'Timekeeper Email': 'sam@ashby.example',
      'Client Number': '00417',
      'Client Name': 'Müller Präzision GmbH',
      'Matter Number': '0011',
      'Matter Name': 'Supply Arbitration',
      Hours: '1.2',
      Minutes: '72',
      Billable: 'Yes',
      Narrative: 'Draft the statement of claim',
    },
  ])
})
