import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { min } from 'date-fns/min'
import { memoizeByArgument } from './memoize'
import { parseWorkDate, type WorkDate } from './work-date'

/** Digits and decimal separators of any script, spaces, and text direction marks. */
const NUMBER_CHARACTERS = /[\p{Nd}.,\u066b\s\p{Cf}]/gu

type WeekdayWidth = 'long' | 'short' | 'narrow'

export interface Formatters {
  /** Friday 22 January */
  formatLongDate(workDate: WorkDate): string
  /** Friday 22 January 2027 */
  formatLongDateWithYear(workDate: WorkDate): string
  /** Fri 22 Jan */
  formatShortDate(workDate: WorkDate): string
  /** 22 Jan */
  formatDayMonth(workDate: WorkDate): string
  /** 22 Jan 2027 */
  formatDateWithYear(workDate: WorkDate): string
  formatWeekday(workDate: WorkDate, width: WeekdayWidth): string
  formatMonth(workDate: WorkDate): string
  formatMonthYear(workDate: WorkDate): string
  formatTime(instant: Date): string
  formatDateTime(instant: Date): string
  formatTimeAgo(instant: Date, now: Date): string
  /** Shows `amount`, a decimal string, with two places, or up to four for a unit rate. */
  formatCurrency(amount: string, currency: string): string
  getCurrencySymbol(currency: string): string
}

export function createFormatters(languageTag: string): Formatters {
  // Constructing an Intl formatter is slow on Hermes, and lists format a value in every row.
  const getDateFormat = memoizeByArgument(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(languageTag, options),
  )
  const getNumberFormat = memoizeByArgument(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(languageTag, options),
  )

  // A cached formatter keeps the time zone it was constructed in, and a traveller's zone changes.
  // Shifting the instant by the current offset and formatting it as UTC shows the local time.
  function formatInstant(instant: Date, options: Intl.DateTimeFormatOptions): string {
    const localTimeMs = instant.getTime() - instant.getTimezoneOffset() * 60_000
    return getDateFormat({ ...options, timeZone: 'UTC' }).format(localTimeMs)
  }

  function formatDate(workDate: WorkDate, options: Intl.DateTimeFormatOptions): string {
    return formatInstant(parseWorkDate(workDate), options)
  }

  function formatCurrency(amount: string, currency: string): string {
    return getNumberFormat({
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits: 2,
      maximumFractionDigits: 4,
    }).format(Number(amount))
  }

  return {
    formatLongDate: (date) => formatDate(date, { weekday: 'long', day: 'numeric', month: 'long' }),
    formatLongDateWithYear: (date) =>
      formatDate(date, { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
    formatShortDate: (date) =>
      formatDate(date, { weekday: 'short', day: 'numeric', month: 'short' }),
    formatDayMonth: (date) => formatDate(date, { day: 'numeric', month: 'short' }),
    formatDateWithYear: (date) =>
      formatDate(date, { day: 'numeric', month: 'short', year: 'numeric' }),
    formatWeekday: (date, width) => formatDate(date, { weekday: width }),
    formatMonth: (date) => formatDate(date, { month: 'long' }),
    formatMonthYear: (date) => formatDate(date, { month: 'long', year: 'numeric' }),
    formatTime: (instant) => formatInstant(instant, { hour: 'numeric', minute: '2-digit' }),
    formatDateTime: (instant) =>
      formatInstant(instant, {
        day: 'numeric',
        month: 'short',
        hour: 'numeric',
        minute: '2-digit',
      }),
    // Hermes has no Intl.RelativeTimeFormat.
    formatTimeAgo: (instant, now) =>
      formatDistanceStrict(min([instant, now]), now, { addSuffix: true, roundingMethod: 'trunc' }),
    formatCurrency,
    getCurrencySymbol: (currency) => formatCurrency('0', currency).replace(NUMBER_CHARACTERS, ''),
  }
}
