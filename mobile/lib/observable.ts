/** A value in the shape that `useSyncExternalStore` reads. A snapshot is never mutated. */
export interface Observable<Value> {
  subscribe: (listener: () => void) => () => void
  getSnapshot: () => Value
}

export interface WritableObservable<Value> extends Observable<Value> {
  setSnapshot: (value: Value) => void
}

export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  const listeners = new Set<() => void>()
  let snapshot = initialValue

  return {
    getSnapshot: () => snapshot,
    setSnapshot(value) {
      if (Object.is(value, snapshot)) return
      snapshot = value
      for (const listener of [...listeners]) listener()
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => {
        listeners.delete(listener)
      }
    },
  }
}

/**
 * Runs `computeValue` on the first read after a source changes, so a write costs nothing for
 * values that nobody reads. The previous snapshot is kept if `isEqual` accepts the new one.
 */
export function deriveObservable<Value>(
  sources: readonly Observable<unknown>[],
  computeValue: () => Value,
  isEqual: (previous: Value, next: Value) => boolean = Object.is,
): Observable<Value> {
  let cache: { inputs: unknown[]; value: Value } | undefined

  return {
    getSnapshot() {
      const inputs = sources.map((source) => source.getSnapshot())
      if (cache?.inputs.every((input, index) => Object.is(input, inputs[index]))) return cache.value

      const value = computeValue()
      cache = { inputs, value: cache && isEqual(cache.value, value) ? cache.value : value }
      return cache.value
    },
    subscribe(listener) {
      const subscriptions = sources.map((source) => source.subscribe(listener))
      return () => subscriptions.forEach((unsubscribe) => unsubscribe())
    },
  }
}
