import isDeepEqual from 'fast-deep-equal'
import type { FormValues } from './form-values'

type FieldValues = Record<string, unknown>

/** Returns the fields of `values` that differ from `base`. */
function findChangedFields(base: FieldValues, values: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isDeepEqual(value, base[name])),
  )
}

/**
 * Applies the user's changes since `base` to `latest`, the entry as it is stored now. Returns null
 * if both changed the same field to different values.
 */
export function mergeValues(
  base: FormValues,
  edited: FormValues,
  latest: FormValues,
): FormValues | null {
  const userChanges = findChangedFields(base, edited)
  const storedChanges = findChangedFields(base, latest)
  const hasCollision = Object.keys(userChanges).some(
    (name) => name in storedChanges && !isDeepEqual(userChanges[name], storedChanges[name]),
  )
  return hasCollision ? null : { ...latest, ...userChanges }
}
