import { z } from 'zod'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { readStoredValue, writeStoredValue } from '@/lib/stored-value'
import { createCodeChunk, type CodeChunk, type CodeRow } from './code-chunk'

/** Keeps a value far below Android's 2 MB read limit, and the work per chunk within a frame. */
const CHUNK_ROW_COUNT = 250
export const CODE_KEY_PREFIX = 'codes/'

export interface CodeListOptions<Row extends CodeRow> {
  name: string
  rowSchema: z.ZodType<Row>
  storage: KeyValueStorage
  /** Ends a load or save before its next chunk. */
  signal: AbortSignal
  onRow?: (row: Row) => void
}

/** One code list, in memory and in storage. A row never moves to another chunk. */
export interface CodeList<Row extends CodeRow> {
  name: string
  getRow(id: string | null): Row | undefined
  listRows(): Row[]
  countRows(): number
  countChunks(): number
  /** Resolves to false if a chunk is missing or unreadable. The other chunks are still loaded. */
  loadChunks(chunkCount: number): Promise<boolean>
  /** Upserts `rows` and rewrites only the chunks that hold them. */
  saveRows(rows: readonly Row[]): Promise<void>
}

/** Lets input and rendering run between chunks. An awaited promise alone would not. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0))
}

export function createCodeList<Row extends CodeRow>({
  name,
  rowSchema,
  storage,
  signal,
  onRow,
}: CodeListOptions<Row>): CodeList<Row> {
  const chunkSchema = z.array(rowSchema)
  const chunks: CodeChunk<Row>[] = []
  const chunkIndexById = new Map<string, number>()

  function buildChunkKey(chunkIndex: number): string {
    return `${CODE_KEY_PREFIX}${name}/${chunkIndex}`
  }

  async function readChunkRows(chunkIndex: number): Promise<Row[] | null> {
    try {
      const stored = await readStoredValue(storage, buildChunkKey(chunkIndex), chunkSchema)
      return stored.status === 'found' ? stored.value : null
    } catch {
      // Android rejects every read of an oversized value, so only a new download can recover.
      return null
    }
  }

  function upsertRows(chunkIndex: number, rows: readonly Row[]): CodeChunk<Row> {
    const chunk = (chunks[chunkIndex] ??= createCodeChunk())
    chunk.upsertRows(rows)
    for (const row of rows) {
      chunkIndexById.set(row.id, chunkIndex)
      onRow?.(row)
    }
    return chunk
  }

  /** Assigns a known row to its chunk, and a new row to the first free position. */
  function groupRowsByChunk(rows: readonly Row[]): Map<number, Row[]> {
    const rowsByChunk = new Map<number, Row[]>()
    let rowCount = chunkIndexById.size
    for (const row of rows) {
      const chunkIndex = chunkIndexById.get(row.id) ?? Math.floor(rowCount++ / CHUNK_ROW_COUNT)
      const chunkRows = rowsByChunk.get(chunkIndex) ?? []
      chunkRows.push(row)
      rowsByChunk.set(chunkIndex, chunkRows)
    }
    return rowsByChunk
  }

  return {
    name,
    getRow(id) {
      if (id === null) return undefined
      const chunkIndex = chunkIndexById.get(id)
      return chunkIndex === undefined ? undefined : chunks[chunkIndex]?.getRow(id)
    },
    listRows: () => chunks.flatMap((chunk) => chunk.listRows()),
    countRows: () => chunkIndexById.size,
    countChunks: () => chunks.length,
    async loadChunks(chunkCount) {
      let isIntact = true
      for (let chunkIndex = 0; chunkIndex < chunkCount && !signal.aborted; chunkIndex++) {
        if (chunkIndex > 0) await yieldToEventLoop()
        const rows = await readChunkRows(chunkIndex)
        if (rows) upsertRows(chunkIndex, rows)
        else isIntact = false
      }
      return isIntact
    },
    async saveRows(rows) {
      for (const [chunkIndex, chunkRows] of groupRowsByChunk(rows)) {
        if (chunks.length > 0) await yieldToEventLoop()
        if (signal.aborted) return
        const chunk = upsertRows(chunkIndex, chunkRows)
        await writeStoredValue(storage, buildChunkKey(chunkIndex), chunk.listRows())
      }
    },
  }
}
