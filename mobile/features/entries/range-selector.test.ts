import { buildEdit } from '@/test/builders'
import { openTestStores } from '@/test/open-test-stores'
import { createRangeSelector } from './range-selector'

async function openStoreWithDates(dates: string[]) {
  const { entryStore } = await openTestStores()
  for (const date of dates) await entryStore.saveEntry(buildEdit({ date }))
  return entryStore
}

describe('createRangeSelector', () => {
  it.each([
    ['a week', '2027-01-17', '2027-01-18'],
    ['several years', '2023-12-31', '2024-01-01'],
  ])('selects the entries of %s, bounds included', async (_description, earlierDate, from) => {
    const store = await openStoreWithDates([earlierDate, from, '2027-01-24', '2027-01-25'])

    const entries = createRangeSelector({ from, to: '2027-01-24' })(store)

    expect(entries.map((entry) => entry.date)).toEqual([from, '2027-01-24'])
  })

  it('does not scan the store for a calendar year', async () => {
    const store = await openStoreWithDates(['2028-01-22'])
    const getSnapshot = jest.spyOn(store, 'getSnapshot')

    createRangeSelector({ from: '2028-01-01', to: '2028-12-31' })(store)

    expect(getSnapshot).not.toHaveBeenCalled()
  })
})
