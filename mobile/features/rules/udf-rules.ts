import type { EntryInput, FirmSettings, UdfDef, Violation } from '@tenths/api-client'

const NUMBER = /^-?\d+(\.\d+)?$/

export function listUdfDefs(firm: FirmSettings, kind: EntryInput['kind']): UdfDef[] {
  return firm.udfDefs.filter(({ appliesTo }) => appliesTo === kind || appliesTo === 'both')
}

export function checkUdf(definition: UdfDef, udf: EntryInput['udf']): Violation | null {
  const field = `udf.${definition.key}`
  const value = udf[definition.key] ?? ''
  if (value.trim() === '') return definition.required ? { field, reason: 'required' } : null
  if (definition.type === 'number' && !NUMBER.test(value)) return { field, reason: 'invalid' }
  if (definition.type === 'code' && !definition.options?.includes(value)) {
    return { field, reason: 'not_allowed' }
  }
  return null
}
