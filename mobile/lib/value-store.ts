import isDeepEqual from 'fast-deep-equal'
import type { z } from 'zod'
import type { KeyValueStorage } from './key-value-storage'
import { createObservable, type Observable } from './observable'
import { readStoredValue, writeStoredValue } from './stored-value'
import { createTaskQueue } from './task-queue'

export interface ValueStore<Value> extends Observable<Value> {
  /** Updates run one at a time. The snapshot changes only after the value is stored. */
  updateValue: (updater: (current: Value) => Value) => Promise<void>
}

interface ValueStoreOptions<Value> {
  storage: KeyValueStorage
  key: string
  schema: z.ZodType<Value>
  /** Replaces a missing or unreadable value. The next update overwrites an unreadable one. */
  initialValue: Value
}

export async function openValueStore<Value>({
  storage,
  key,
  schema,
  initialValue,
}: ValueStoreOptions<Value>): Promise<ValueStore<Value>> {
  const stored = await readStoredValue(storage, key, schema)
  const { subscribe, getSnapshot, setSnapshot } = createObservable(
    stored.status === 'found' ? stored.value : initialValue,
  )
  const enqueueTask = createTaskQueue()

  return {
    subscribe,
    getSnapshot,
    updateValue: (updater) =>
      enqueueTask(async () => {
        const value = updater(getSnapshot())
        if (isDeepEqual(value, getSnapshot())) return
        await writeStoredValue(storage, key, value)
        setSnapshot(value)
      }),
  }
}
