import { z } from 'zod'
import type { KeyValueStorage } from './key-value-storage'

const FORMAT_VERSION = 1

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: z.unknown() })

export type StoredValue<Value> =
  { status: 'found'; value: Value } | { status: 'missing' } | { status: 'unreadable' }

export function parseStoredValue<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  if (text === null) return { status: 'missing' }
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text))
    return { status: 'found', value: schema.parse(envelope.value) }
  } catch {
    return { status: 'unreadable' }
  }
}

export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<StoredValue<Value>> {
  return parseStoredValue(await storage.getItem(key), schema)
}

export function writeStoredValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value }))
}
