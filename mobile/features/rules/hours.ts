import type { Client, FirmSettings } from '@tenths/api-client'
import { minutesInHour, secondsInMinute } from 'date-fns/constants'
import Decimal from 'decimal.js'

export const MINUTES_IN_TENTH = 6

type RoundingSettings = Pick<FirmSettings, 'roundingMinutes' | 'minEntryHours'>

/** Formats `minutes` as decimal hours with one place, or two where needed. */
export function formatHours(minutes: number): string {
  const hours = new Decimal(minutes).div(minutesInHour).toDecimalPlaces(2, Decimal.ROUND_HALF_UP)
  return hours.toFixed(Math.max(hours.decimalPlaces(), 1))
}

/** Converts a limit such as `minEntryHours` to minutes, half-up, so that 0.17 is 10 minutes. */
export function convertHoursToMinutes(hours: string): number {
  return new Decimal(hours).mul(minutesInHour).toDecimalPlaces(0, Decimal.ROUND_HALF_UP).toNumber()
}

/** Returns the client's own rounding unit, or else the firm's. */
export function getRoundingMinutes(
  firm: Pick<FirmSettings, 'roundingMinutes'>,
  client: Client | undefined,
): number {
  return client?.guidelines?.roundingMinutes ?? firm.roundingMinutes
}

/** Returns `seconds` in minutes, rounded up to a multiple of `roundingMinutes`. */
export function roundUpSeconds(seconds: number, roundingMinutes: number): number {
  return new Decimal(seconds)
    .div(roundingMinutes * secondsInMinute)
    .ceil()
    .mul(roundingMinutes)
    .toNumber()
}

/** Returns the shortest duration that can be released: at least one unit and `minEntryHours`. */
export function getMinimumMinutes(firm: RoundingSettings, client: Client | undefined): number {
  const minimumMinutes = Math.max(convertHoursToMinutes(firm.minEntryHours), 1)
  return roundUpSeconds(minimumMinutes * secondsInMinute, getRoundingMinutes(firm, client))
}

/** Returns the minutes that a timer bills: rounded up, and raised to the minimum. */
export function roundTimerSeconds(
  seconds: number,
  firm: RoundingSettings,
  client: Client | undefined,
): number {
  return Math.max(
    roundUpSeconds(seconds, getRoundingMinutes(firm, client)),
    getMinimumMinutes(firm, client),
  )
}
