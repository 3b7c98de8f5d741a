import type { Client } from '@tenths/api-client'
import { buildClient } from '@/test/builders'
import { searchClients } from './search-clients'
import { createSearchIndex, indexClient } from './search-index'

function buildIndex(clients: Partial<Client>[]) {
  const index = createSearchIndex()
  clients.forEach((client) => indexClient(index, buildClient(client)))
  return index
}

describe('searchClients', () => {
  it.each([
    ['accents', 'muller sohne'],
    ['word order', 'Söhne Müller'],
  ])('ignores %s', (_description, query) => {
    const index = buildIndex([
      { id: 'muller', name: 'Müller & Söhne GmbH' },
      { id: 'corvid', name: 'Corvid Systems' },
    ])

    expect(searchClients(index, query).ids).toEqual(['muller'])
  })

  it('lists the exact number first', () => {
    const index = buildIndex([
      { id: 'longer', name: 'Alder', number: '1023' },
      { id: 'exact', name: 'Corvid', number: '102' },
    ])

    expect(searchClients(index, '102').ids).toEqual(['exact', 'longer'])
  })

  it('does not match 0002 to client 0021', () => {
    expect(searchClients(buildIndex([{ number: '0021' }]), '0002').ids).toEqual([])
  })

  it('ignores the padding of a whole number after a name', () => {
    const index = buildIndex([{ id: 'alder', name: 'Alder', number: '0021' }])

    expect(searchClients(index, 'alder 021').ids).toEqual(['alder'])
  })

  it('lists clients in name order for an empty query', () => {
    const index = buildIndex([
      { id: 'corvid', name: 'Corvid' },
      { id: 'alder', name: 'Alder' },
    ])

    expect(searchClients(index, '').ids).toEqual(['alder', 'corvid'])
  })

  it('keeps only the open clients of clientIds, in that order', () => {
    const index = buildIndex([{ id: 'a' }, { id: 'b' }, { id: 'closed', open: false }])

    expect(searchClients(index, '', ['b', 'closed', 'a']).ids).toEqual(['b', 'a'])
  })

  it('hides a client that closes after it was indexed', () => {
    const index = buildIndex([
      { id: 'alder', number: '10234' },
      { id: 'alder', number: '10234', open: false },
    ])

    expect(searchClients(index, '10234').ids).toEqual([])
  })
})
