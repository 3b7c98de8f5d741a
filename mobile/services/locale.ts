import type { Day } from 'date-fns'
import { getCalendars, getLocales, Weekday } from 'expo-localization'
import type { DeviceLocale } from './services'

export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, decimalSeparator }] = getLocales()
  const [{ firstWeekday }] = getCalendars()

  return {
    languageTag,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    // expo-localization numbers Sunday 1; date-fns numbers it 0.
    weekStartsOn: ((firstWeekday ?? Weekday.MONDAY) - 1) as Day,
  }
}
