export interface VersionField {
  key: string
  label: string
  /** Display text; empty if the field has no value. */
  value: string
  /** Shown even when both versions agree, so that the user recognises the entry. */
  isAlwaysShown?: boolean
  /** Shown only if the versions differ in nothing else. */
  isMinor?: boolean
}

export interface ComparedField extends VersionField {
  isDifferent: boolean
}

/** Returns the `fields` worth showing beside `otherFields`, or on their own if there are none. */
export function compareFields(
  fields: VersionField[],
  otherFields: VersionField[] | null,
): ComparedField[] {
  const comparedFields = fields.map((field) => {
    const otherValue = otherFields?.find(({ key }) => key === field.key)?.value
    return { ...field, isDifferent: otherFields !== null && otherValue !== field.value }
  })
  const hasMajorDifference = comparedFields.some((field) => field.isDifferent && !field.isMinor)
  return comparedFields
    .filter((field) => field.isAlwaysShown || field.isDifferent)
    .filter((field) => !(field.isMinor && hasMajorDifference))
}
