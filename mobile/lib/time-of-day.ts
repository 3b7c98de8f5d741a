import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

/** A wall-clock time as `HH:mm`. */
export type TimeOfDay = string

// A fixed date without a daylight-saving transition, so that every wall-clock time exists on it.
const REFERENCE_DATE = '2024-01-15'

export function toTimeOfDay(instant: Date): TimeOfDay {
  return lightFormat(instant, 'HH:mm')
}

/** Returns a Date for pickers and formatters. Only its local hours and minutes are meaningful. */
export function parseTimeOfDay(time: TimeOfDay): Date {
  return parseISO(`${REFERENCE_DATE}T${time}`)
}
