import { useState } from 'react'

/** Follows `value`, except that it keeps the last one for as long as `isFrozen`. */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const [lastValue, setLastValue] = useState(value)
  if (!isFrozen && lastValue !== value) setLastValue(value)
  return isFrozen ? lastValue : value
}
