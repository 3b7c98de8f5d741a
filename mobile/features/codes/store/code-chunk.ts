import { createCollection, type SyncConfig } from '@tanstack/react-db'

export interface CodeRow {
  id: string
}

export interface CodeChunk<Row extends CodeRow> {
  getRow(id: string): Row | undefined
  listRows(): Row[]
  upsertRows(rows: readonly Row[]): void
}

type SyncWriter<Row extends CodeRow> = Parameters<SyncConfig<Row, string>['sync']>[0]

/**
 * Holds one chunk's rows in its own collection. A collection sorts all its keys on every commit, so
 * a single collection of 100,000 matters would block the JS thread for 100 ms per chunk.
 */
export function createCodeChunk<Row extends CodeRow>(): CodeChunk<Row> {
  let writer: SyncWriter<Row>
  const collection = createCollection<Row, string>({
    getKey: (row) => row.id,
    startSync: true,
    // Zero disables garbage collection, which would empty a collection that has no subscriber.
    gcTime: 0,
    sync: {
      rowUpdateMode: 'full',
      sync(syncWriter) {
        writer = syncWriter
        writer.markReady()
      },
    },
  })

  // Codes have no optimistic state, so `base` is complete and its rows have no virtual properties.
  return {
    getRow: (id) => collection.base.get(id),
    listRows: () => [...collection.base.values()],
    upsertRows(rows) {
      writer.begin()
      for (const row of rows) {
        writer.write({ type: collection.has(row.id) ? 'update' : 'insert', value: row })
      }
      void writer.commit()
    },
  }
}
