import type { Client, Matter } from '@tenths/api-client'
import { createPrefixIndex, type PrefixIndex, type SearchDocument } from './prefix-index'
import { buildNumberKey, buildSearchText } from './tokenize'

export interface ClientDocument extends SearchDocument {
  matters: MatterDocument[]
}

/** Refers to its client instead of copying the client's text, so a client change updates one document. */
export interface MatterDocument extends SearchDocument {
  client: ClientDocument
}

export interface SearchIndex {
  clients: Map<string, ClientDocument>
  matters: Map<string, MatterDocument>
  clientPrefixes: PrefixIndex<ClientDocument>
  matterPrefixes: PrefixIndex<MatterDocument>
}

export function createSearchIndex(): SearchIndex {
  return {
    clients: new Map(),
    matters: new Map(),
    clientPrefixes: createPrefixIndex(),
    matterPrefixes: createPrefixIndex(),
  }
}

/** A matter can arrive before its client, whose document stays closed until `indexClient` fills it. */
function getOrCreateClientDocument(index: SearchIndex, id: string): ClientDocument {
  let client = index.clients.get(id)
  if (!client) {
    client = { id, text: '', numberKey: '', isOpen: false, matters: [] }
    index.clients.set(id, client)
  }
  return client
}

/** Adds or updates a client. */
export function indexClient(index: SearchIndex, row: Client): void {
  const client = getOrCreateClientDocument(index, row.id)
  client.text = buildSearchText(`${row.name} ${row.number}`)
  client.numberKey = buildNumberKey(row.number)
  client.isOpen = row.open
  if (row.open) index.clientPrefixes.addDocument(client)
}

/** Adds or updates a matter. Its previous document is marked closed and stays in the posting lists. */
export function indexMatter(index: SearchIndex, row: Matter): void {
  const previousMatter = index.matters.get(row.id)
  if (previousMatter) previousMatter.isOpen = false
  if (!row.open) return

  const matter: MatterDocument = {
    id: row.id,
    text: buildSearchText(`${row.name} ${row.number}`),
    numberKey: buildNumberKey(row.number),
    isOpen: true,
    client: getOrCreateClientDocument(index, row.clientId),
  }
  index.matters.set(row.id, matter)
  index.matterPrefixes.addDocument(matter)
  matter.client.matters.push(matter)
}
