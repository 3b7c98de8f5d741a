export interface VersionField {
  key: string
  label: string
  /** Display text; empty if the field has no value. */
  value: string
  /** Compared instead of `value`, if different contents can have the same display text. */
  comparisonKey?: string
  /** Shown even when both versions agree, so that the user recognises the entry. */
  isAlwaysShown?: boolean
  /** Shown only if the versions differ in nothing else. */
  isMinor?: boolean
}

export interface ComparedField extends VersionField {
  isDifferent: boolean
}

/**
 * Returns the `fields` that have `isAlwaysShown` or differ from `otherFields`, if given. It omits an
 * `isMinor` field if any other field differs.
 */
export function compareFields(
  fields: VersionField[],
  otherFields: VersionField[] | null,
): ComparedField[] {
  const comparedFields = fields.map((field) => {
    const otherField = otherFields?.find(({ key }) => key === field.key)
    return { ...field, isDifferent: otherFields !== null && !isSameField(field, otherField) }
  })
  const hasMajorDifference = comparedFields.some((field) => field.isDifferent && !field.isMinor)
  return comparedFields
    .filter((field) => field.isAlwaysShown || field.isDifferent)
    .filter((field) => !(field.isMinor && hasMajorDifference))
}

function isSameField(field: VersionField, otherField: VersionField | undefined): boolean {
  return (field.comparisonKey ?? field.value) === (otherField?.comparisonKey ?? otherField?.value)
}
