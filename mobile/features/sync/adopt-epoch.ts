import { reconcileEntries, reconcileTimer } from './reconcile-restore'
import type { SyncContext } from './sync-context'

interface Page<Row> {
  rows: Row[]
  cursor: string
  hasMore: boolean
}

/**
 * Compares every stored record with the server if its epoch has changed, as it does after a
 * database restore. The new epoch is stored last, so nothing is pushed before the comparison ends.
 */
export async function adoptEpoch(context: SyncContext): Promise<void> {
  const { checkpoint, syncEpoch } = context
  const storedEpoch = checkpoint.getSnapshot().syncEpoch
  if (storedEpoch === syncEpoch) return

  if (storedEpoch !== undefined) await reconcileRecords(context)
  await checkpoint.updateValue((current) => ({
    ...current,
    syncEpoch,
    entryCursor: undefined,
    timerCursor: undefined,
  }))
}

async function reconcileRecords(context: SyncContext): Promise<void> {
  const { api, entryRecords, timerRecords, syncEpoch, createId } = context
  const entries = await fetchAllRows(async (updatedSince) => {
    const page = await api.listEntries({ updatedSince })
    return { ...page, rows: page.entries }
  })
  const timers = await fetchAllRows(async (updatedSince) => {
    const page = await api.syncTimers({ syncEpoch, updatedSince, mutations: [] })
    return { ...page, rows: page.timers }
  })

  await entryRecords.updateRecords(reconcileEntries(entryRecords.listRecords(), entries, createId))
  await timerRecords.updateRecords(
    timerRecords
      .listRecords()
      .map(({ id }) => [id, (record) => reconcileTimer(record, timers.get(id), createId)]),
  )
}

async function fetchAllRows<Row extends { id: string }>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Row>>,
): Promise<Map<string, Row>> {
  const rowsById = new Map<string, Row>()
  let page: Page<Row> | undefined
  do {
    page = await fetchPage(page?.cursor)
    for (const row of page.rows) rowsById.set(row.id, row)
  } while (page.hasMore)
  return rowsById
}
