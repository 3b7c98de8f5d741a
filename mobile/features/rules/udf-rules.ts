import type { EntryInput, FirmSettings, UdfDef, Violation } from '@tenths/api-client'

const NUMBER_PATTERN = /^-?\d+(\.\d+)?$/

export function listUdfDefs(firm: FirmSettings, kind: EntryInput['kind']): UdfDef[] {
  return firm.udfDefs.filter(({ appliesTo }) => appliesTo === kind || appliesTo === 'both')
}

/** Reads own properties only, since a firm can name a field `constructor`. */
export function getUdfValue(udf: EntryInput['udf'], key: string): string {
  return Object.hasOwn(udf, key) ? (udf[key] ?? '') : ''
}

export function checkUdf(definition: UdfDef, udf: EntryInput['udf']): Violation | null {
  const field = `udf.${definition.key}`
  const value = getUdfValue(udf, definition.key).trim()
  if (value === '') return definition.required ? { field, reason: 'required' } : null
  if (definition.type === 'number' && !NUMBER_PATTERN.test(value))
    return { field, reason: 'invalid' }
  if (definition.type === 'code' && !definition.options?.includes(value)) {
    return { field, reason: 'not_allowed' }
  }
  return null
}
