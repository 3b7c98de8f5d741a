import type { Entry } from '@tenths/api-client'
import type { LocalEntry } from '@/features/sync/local-entry'
import { buildEdit, buildServerExpenseEntry, buildServerTimeEntry } from '@/test/builders'
import { openTestStores, storeServerRows } from '@/test/open-test-stores'
import { selectEntriesOnOpenDates, selectWeekEntries } from './entry-selectors'

const WEEK = { from: '2027-01-18', to: '2027-01-24' }

async function openEntryStore(serverRows: Entry[]) {
  const stores = await openTestStores()
  await storeServerRows(stores, serverRows)
  return stores.entryStore
}

function buildEntriesOnDates(...dates: string[]) {
  return dates.map((date) => buildServerTimeEntry({ date }))
}

function listDates(entries: LocalEntry[]) {
  return entries.map((entry) => entry.date)
}

describe('selectWeekEntries', () => {
  it('adds only one time entry from before the week', async () => {
    const store = await openEntryStore([
      buildServerExpenseEntry({ date: '2027-01-03' }),
      ...buildEntriesOnDates('2027-01-04', '2027-01-05', '2027-01-19'),
    ])

    const entries = selectWeekEntries(store, WEEK, '2027-01-22')

    expect(listDates(entries)).toEqual(['2027-01-04', '2027-01-19'])
  })

  it.each(['2027-01-11', '2027-01-22', '2027-01-29'])(
    'includes an entry of today once when today is %s',
    async (today) => {
      const store = await openEntryStore(buildEntriesOnDates(today))

      expect(listDates(selectWeekEntries(store, WEEK, today))).toEqual([today])
    },
  )

  it('omits a draft that an unsynced edit moved to a later week', async () => {
    const store = await openEntryStore([buildServerTimeEntry({ id: 'entry-1' })])

    await store.saveEntry(buildEdit({ id: 'entry-1', date: '2027-01-25' }))

    expect(selectWeekEntries(store, WEEK, '2027-01-22')).toEqual([])
  })
})

describe('selectEntriesOnOpenDates', () => {
  it('includes a released entry only if its date has an open entry', async () => {
    const store = await openEntryStore([
      buildServerTimeEntry({ date: '2027-01-04', status: 'released' }),
      buildServerTimeEntry({ date: '2027-01-05', status: 'released' }),
      buildServerTimeEntry({ date: '2027-01-05', status: 'rejected' }),
    ])

    expect(listDates(selectEntriesOnOpenDates(store))).toEqual(['2027-01-05', '2027-01-05'])
  })

  it('includes a released entry with an unsynced edit on its released date', async () => {
    const store = await openEntryStore([
      buildServerTimeEntry({ id: 'entry-1', date: '2027-01-04', status: 'released' }),
    ])

    await store.saveEntry(buildEdit({ id: 'entry-1', date: '2027-01-05' }))

    expect(listDates(selectEntriesOnOpenDates(store))).toEqual(['2027-01-04'])
  })
})
