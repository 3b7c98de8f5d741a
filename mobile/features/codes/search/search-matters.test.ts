import type { Client, Matter } from '@tenths/api-client'
import { buildClient, buildMatter } from '@/test/builders'
import { createSearchIndex, indexClient, indexMatter } from './search-index'
import { searchMatters } from './search-matters'

const alder = buildClient({ id: 'alder', number: '10234', name: 'Alder Logistics' })
const corvid = buildClient({ id: 'corvid', number: '20871', name: 'Corvid Systems' })

function buildAlderMatter(overrides: Partial<Matter>) {
  return buildMatter({
    clientId: 'alder',
    number: '0017',
    name: 'Harbour Lease Dispute',
    ...overrides,
  })
}

function buildIndex(matters: Partial<Matter>[], clients: Client[] = [alder, corvid]) {
  const index = createSearchIndex()
  clients.forEach((client) => indexClient(index, client))
  matters.forEach((matter) => indexMatter(index, buildAlderMatter(matter)))
  return index
}

function buildNumberedMatters(count: number, firstNumber: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: `matter-${index}`,
    number: String(firstNumber + index),
  }))
}

describe('searchMatters', () => {
  it.each([
    ['muller', 'Müller Estate'],
    ['MÜLLER', 'Muller Estate'],
    ['muller', 'Mu\u0308ller Estate'],
    ['obrien', 'O’Brien Trust'],
    ['o’brien', "O'Brien Trust"],
    ["o'brien", 'OBrien Trust'],
    ['brien', 'O’Brien Trust'],
    ['sorensen', 'Sørensen Charter'],
    ['lodz', 'Łódź Plant'],
    ['strasse', 'Straße 12'],
    ['aero', 'Ærø Ferry'],
    ['jp mercer', 'J.P. Mercer Loan'],
    ['j.p. mercer', 'JP Mercer Loan'],
    ['j.p. mercer', 'J. P. Mercer Loan'],
    ['h&m', 'H & M Lease'],
    ['obrien', 'J. O’Brien Trust'],
    ['smithjones', 'Smith-Jones Merger'],
    ['Smith-O’Brien', 'Smith-O’Brien Trust'],
    ['at&t', 'Warner/AT&T Merger'],
    ['non-u.s.', 'Non-U.S. Subsidiaries'],
    ['Прем’єр', 'Прем’єр Банк'],
    ['dispute, harb', 'Harbour Lease Dispute'],
    ['alder v harbour', 'Harbour Lease Dispute'],
    ['re: patent appeal', 'Patent Appeal'],
    ['smith and jones', 'Smith & Jones Merger'],
    ['re', 'Depot Renewal'],
    ['аренд', 'Договор аренды'],
    ['h', 'Harbour Lease Dispute'],
  ])('finds %j in the name %j', (query, name) => {
    const index = buildIndex([
      { id: 'expected', name },
      { id: 'other', name: 'Fleet Financing' },
    ])

    expect(searchMatters(index, query).ids).toEqual(['expected'])
  })

  it.each([
    'alder',
    'lease alder',
    '10234',
    '0017',
    '10234-0017',
    '10234.17',
    '102340017',
    '10234-00',
  ])('finds a matter by its client or number with %j', (query) => {
    const index = buildIndex([
      { id: 'expected' },
      { id: 'other', clientId: 'corvid', number: '0003' },
    ])

    expect(searchMatters(index, query).ids).toEqual(['expected'])
  })

  it('requires every word of the query', () => {
    expect(searchMatters(buildIndex([{ id: 'harbour' }]), 'harbour patent').ids).toEqual([])
  })

  it('matches the start of a word only', () => {
    expect(searchMatters(buildIndex([{ id: 'harbour' }]), 'ease').ids).toEqual([])
  })

  it.each(['10234.17', '17'])(
    'lists the exact number first for %j among 100 longer ones',
    (query) => {
      const index = buildIndex([
        ...buildNumberedMatters(100, 1700),
        { id: 'exact', number: '0017' },
      ])

      expect(searchMatters(index, query).ids[0]).toBe('exact')
    },
  )

  it('does not read a client number as a shorter client number and a matter number', () => {
    const index = buildIndex(
      [{ id: 'expected' }, { id: 'other', clientId: 'corvid', number: '0004' }],
      [alder, { ...corvid, number: '1023' }],
    )

    expect(searchMatters(index, '10234').ids).toEqual(['expected'])
  })

  it('orders other matches by client number, then matter number', () => {
    const index = buildIndex([
      { id: 'third', clientId: 'corvid', number: '1' },
      { id: 'second', number: '10' },
      { id: 'first', number: '9' },
    ])

    expect(searchMatters(index, 'lease').ids).toEqual(['first', 'second', 'third'])
  })

  it('orders the matters of an exact client number by matter number', () => {
    const index = buildIndex([
      { id: 'second', number: '0017' },
      { id: 'first', number: '0003' },
    ])

    expect(searchMatters(index, '10234').ids).toEqual(['first', 'second'])
  })

  it('returns 50 results and reports that more match', () => {
    const results = searchMatters(buildIndex(buildNumberedMatters(51, 1)), '')

    expect(results.ids).toHaveLength(50)
    expect(results.hasMore).toBe(true)
  })

  it('hides a closed matter', () => {
    expect(searchMatters(buildIndex([{ open: false }]), '10234-0017').ids).toEqual([])
  })

  it.each(['0001', '0002'])('lists no other matter for the closed matter 10234-%s', (number) => {
    const index = buildIndex([
      { id: 'closed', number, open: false },
      { id: 'other', number: '0021' },
    ])

    expect(searchMatters(index, `10234-${number}`).ids).toEqual([])
  })

  it.each([{}, { clientId: 'alder' }, { matterIds: ['other'] }])(
    'does not match 0002 to matter 0021 with the filter %j',
    (filter) => {
      const index = buildIndex([{ id: 'other', number: '0021' }])

      expect(searchMatters(index, '0002', filter).ids).toEqual([])
    },
  )

  it('does not match 0001 to the client number 10234', () => {
    expect(searchMatters(buildIndex([{ id: 'harbour' }]), '0001').ids).toEqual([])
  })

  it.each(['017', '10234-00017'])('finds matter 0017 by the differently padded %j', (query) => {
    expect(searchMatters(buildIndex([{ id: 'expected' }]), query).ids).toEqual(['expected'])
  })

  it.each([
    ['alder 017', '0017'],
    ['017 alder', '0017'],
    ['alder 0017', '17'],
    ['010234 lease', '0017'],
  ])('ignores the padding in %j for matter %s', (query, number) => {
    expect(searchMatters(buildIndex([{ id: 'expected', number }]), query).ids).toEqual(['expected'])
  })

  it('ignores the padding of a whole number among matterIds', () => {
    const index = buildIndex([{ id: 'recent' }])

    expect(searchMatters(index, '017', { matterIds: ['recent'] }).exactIds).toEqual(['recent'])
  })

  it('does not match 0002 to a 2 in the name', () => {
    expect(searchMatters(buildIndex([{ name: 'Phase 2' }]), '10234-0002').ids).toEqual([])
  })

  it('does not report matter 0000 as an exact match of an empty query', () => {
    const index = buildIndex([{ id: 'general', number: '0000' }])

    expect(searchMatters(index, '', { matterIds: ['general'] }).exactIds).toEqual([])
  })

  it.each(['002', '10234-002', '10234.2'])(
    'finds matter 0021 by the partial number %j',
    (query) => {
      const index = buildIndex([{ id: 'expected', number: '0021' }])

      expect(searchMatters(index, query).ids).toEqual(['expected'])
    },
  )

  it('finds a zero-padded number in the name after a word that is not the client number', () => {
    const index = buildIndex([{ id: 'expected', name: 'Policy 0042' }])

    expect(searchMatters(index, 'policy 0042').ids).toEqual(['expected'])
  })

  it('finds a year in the name after the client number', () => {
    const index = buildIndex([{ id: 'expected', name: '2026 Audit' }])

    expect(searchMatters(index, '10234 2026').ids).toEqual(['expected'])
  })

  it('hides the matters of a closed client', () => {
    const index = buildIndex([{ id: 'harbour' }], [{ ...alder, open: false }])

    expect(searchMatters(index, 'harbour').ids).toEqual([])
  })

  it('hides another client’s matter even for its exact number', () => {
    const index = buildIndex([{ id: 'harbour' }])

    expect(searchMatters(index, '10234-0017', { clientId: 'corvid' }).ids).toEqual([])
  })

  it('keeps the order of matterIds', () => {
    const index = buildIndex([{ id: 'a' }, { id: 'b' }, { id: 'c', name: 'Patent Appeal' }])

    expect(searchMatters(index, 'lease', { matterIds: ['c', 'b', 'a'] }).ids).toEqual(['b', 'a'])
  })

  it('finds a renamed matter by its new name only', () => {
    const index = buildIndex([{ id: 'renamed' }, { id: 'renamed', name: 'Quay Lease' }])

    expect(searchMatters(index, 'harbour').ids).toEqual([])
    expect(searchMatters(index, 'lease').ids).toEqual(['renamed'])
  })

  it('hides a matter that closes after it was indexed', () => {
    const index = buildIndex([{ id: 'harbour' }, { id: 'harbour', open: false }])

    expect(searchMatters(index, '').ids).toEqual([])
  })

  it('finds a matter by the new name of its client', () => {
    const index = buildIndex([{ id: 'harbour' }])

    indexClient(index, { ...alder, name: 'Birch Freight' })

    expect(searchMatters(index, 'birch').ids).toEqual(['harbour'])
    expect(searchMatters(index, 'alder').ids).toEqual([])
  })

  it('finds a matter that was indexed before its client', () => {
    const index = buildIndex([{ id: 'harbour' }], [])

    indexClient(index, alder)

    expect(searchMatters(index, 'alder harbour').ids).toEqual(['harbour'])
  })
})
