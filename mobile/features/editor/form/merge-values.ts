import isDeepEqual from 'fast-deep-equal'
import type { FormValues } from './form-values'

/**
 * Applies the user's changes since `base` to `latest`, the entry as it is stored now. Returns null
 * if both changed the same field to different values. Each key of `udf` counts as one field.
 */
export function mergeValues(
  base: FormValues,
  edited: FormValues,
  latest: FormValues,
): FormValues | null {
  const udf = mergeFields(base.udf, edited.udf, latest.udf)
  return udf && mergeFields({ ...base, udf }, { ...edited, udf }, { ...latest, udf })
}

function mergeFields<Fields extends object>(
  base: Fields,
  edited: Fields,
  latest: Fields,
): Fields | null {
  // Maps have no inherited keys, and a firm can name a field `constructor`.
  const baseFields = new Map(Object.entries(base))
  const editedFields = new Map(Object.entries(edited))
  const mergedFields = new Map(Object.entries(latest))

  for (const name of Object.keys({ ...base, ...edited })) {
    const baseValue = baseFields.get(name)
    const editedValue = editedFields.get(name)
    const latestValue = mergedFields.get(name)
    if (isDeepEqual(editedValue, baseValue) || isDeepEqual(editedValue, latestValue)) continue
    if (!isDeepEqual(latestValue, baseValue)) return null
    if (editedFields.has(name)) mergedFields.set(name, editedValue)
    else mergedFields.delete(name)
  }
  return Object.fromEntries(mergedFields) as Fields
}
