import { buildLocalExpenseEntry, buildLocalTimeEntry } from '@/test/builders'
import { searchEntries } from './search-entries'

const ENTRIES = [
  buildLocalTimeEntry({ id: 'call', narrative: 'Call with Ms Müller and Mr O’Brien on exhibits' }),
  buildLocalExpenseEntry({
    id: 'courier',
    description: 'Courier, bound briefs',
    labels: { clientName: 'Corvid Systems', matterName: 'Patent Appeal', expenseCode: 'E107' },
  }),
]

function searchIds(query: string) {
  return searchEntries(ENTRIES, query).map((entry) => entry.id)
}

describe('searchEntries', () => {
  it.each([
    ['exhib', 'call'],
    ['MULLER', 'call'],
    ['obrien', 'call'],
    ['10234-0017', 'call'],
    ['102340017', 'call'],
    ['10234017 exhibits', 'call'],
    ['alder 017', 'call'],
    ['010234', 'call'],
    ['briefs courier', 'courier'],
    ['corvid briefs', 'courier'],
    ['e107', 'courier'],
  ])('matches "%s" to the %s entry', (query, expectedId) => {
    expect(searchIds(query)).toEqual([expectedId])
  })

  it('does not match inside a word', () => {
    expect(searchIds('hibits')).toEqual([])
  })

  it('does not match 10234-0001 to matter 10234-0017', () => {
    expect(searchIds('10234-0001')).toEqual([])
  })

  it('does not read a client number as a shorter client number and a matter number', () => {
    const entry = buildLocalTimeEntry({ labels: { clientNumber: '1023', matterNumber: '0004' } })

    expect(searchEntries([entry], '10234')).toEqual([])
  })

  it('keeps the matches while a query ends in a stop word', () => {
    expect(searchIds('corvid v')).toEqual(['courier'])
  })

  it('requires every word of the query', () => {
    expect(searchIds('courier exhibits')).toEqual([])
  })

  it('keeps every entry for a query without words', () => {
    expect(searchIds(' .* ')).toEqual(['call', 'courier'])
  })
})
