import { minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants'
import Decimal from 'decimal.js'
import { formatHours } from './hours'
import { MAX_NUMBER_TEXT_LENGTH } from './limits'

const DECIMAL_HOURS = /^(\d+(?:[.,]\d*)?|[.,]\d+) *(?:h|hrs?|hours?)?$/
const CLOCK_NOTATION = /^(\d*):([0-5]\d) *(?:h|hrs?|hours?)?$/
const HOURS_AND_MINUTES = /^(\d+) *(?:h|hrs?|hours?) *([0-5]?\d) *(?:m|mins?|minutes?)?$/
const MINUTES_ONLY = /^(\d+) *(?:m|mins?|minutes?)$/
const FULL_STOP_AFTER_UNIT = /(?<=[a-z])\.$/

/**
 * Parses a typed duration, such as `0.5`, `0,5`, `0:30`, `30m` or `1h 15m`, into unrounded seconds.
 * Returns null unless `text` is a positive duration.
 */
export function parseHours(text: string, roundingMinutes: number): number | null {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) return null
  const seconds = readSeconds(
    text.trim().toLowerCase().replace(FULL_STOP_AFTER_UNIT, ''),
    roundingMinutes,
  )
  return seconds === 0 ? null : seconds
}

function readSeconds(text: string, roundingMinutes: number): number | null {
  const decimalHours = DECIMAL_HOURS.exec(text)?.[1]
  if (decimalHours) {
    return convertDecimalHours(new Decimal(decimalHours.replace(',', '.')), roundingMinutes)
  }

  const parts = CLOCK_NOTATION.exec(text) ?? HOURS_AND_MINUTES.exec(text)
  if (parts) return Number(parts[1]) * secondsInHour + Number(parts[2]) * secondsInMinute

  const minutes = MINUTES_ONLY.exec(text)?.[1]
  return minutes ? Number(minutes) * secondsInMinute : null
}

// Ten minutes display as 0.17, which is 10.2 minutes and would round up again on every save.
function convertDecimalHours(hours: Decimal, roundingMinutes: number): number {
  const nearestMultiple = hours.mul(minutesInHour).toNearest(roundingMinutes).toNumber()
  if (hours.eq(formatHours(nearestMultiple))) return nearestMultiple * secondsInMinute
  return hours.mul(secondsInHour).ceil().toNumber()
}
