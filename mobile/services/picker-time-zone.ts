import { minutesInHour } from 'date-fns/constants'
import { subHours } from 'date-fns/subHours'

export interface PickerTimeZone {
  /** An IANA name. */
  name: string
  /** Returns the instant at which this zone has the wall-clock date and time of `localDate`. */
  toPickerValue(localDate: Date): Date
  /** The inverse of `toPickerValue`. */
  toLocalDate(pickerValue: Date): Date
}

/**
 * Returns the fixed-offset zone nearest to the local zone at `instant`, for a native picker.
 * Hermes caches its UTC offset and React Native does not reset the cache, so after travel `Date`
 * and the system's zone can give one instant different dates.
 */
export function createPickerTimeZone(instant: Date): PickerTimeZone {
  // Both `getTimezoneOffset` and the Etc/GMT names are positive west of Greenwich.
  const offsetHours = Math.round(instant.getTimezoneOffset() / minutesInHour)

  return {
    name: `Etc/GMT${offsetHours < 0 ? '-' : '+'}${Math.abs(offsetHours)}`,
    toPickerValue: (localDate) =>
      new Date(
        Date.UTC(
          localDate.getFullYear(),
          localDate.getMonth(),
          localDate.getDate(),
          localDate.getHours() + offsetHours,
          localDate.getMinutes(),
        ),
      ),
    toLocalDate(pickerValue) {
      const wallClock = subHours(pickerValue, offsetHours)
      return new Date(
        wallClock.getUTCFullYear(),
        wallClock.getUTCMonth(),
        wallClock.getUTCDate(),
        wallClock.getUTCHours(),
        wallClock.getUTCMinutes(),
      )
    },
  }
}
