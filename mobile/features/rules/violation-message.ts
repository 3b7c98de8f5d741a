import type { FirmSettings, Violation } from '@tenths/api-client'
import Decimal from 'decimal.js'
import type { TFunction } from 'i18next'
import type { Formatters } from '@/lib/formatters'
import {
  MAX_DECIMAL_PLACES,
  MAX_RECEIPT_COUNT,
  MAX_TEXT_LENGTH,
  MAX_UDF_VALUE_LENGTH,
  UNIT_RATE_LIMIT,
} from './limits'

export interface MessageContext {
  t: TFunction<'rules'>
  firm: FirmSettings
  formatters: Formatters
}

/** Returns a message that names the field and the fix, because lists show it without the field. */
export function describeViolation(violation: Violation, context: MessageContext): string {
  const { field, reason, detail } = violation
  const { t, firm, formatters } = context
  switch (field) {
    case 'date':
      return reason === 'date_locked' && detail
        ? t('date.locked', { date: formatters.formatDateWithYear(detail) })
        : t('date.invalid')
    case 'clientId':
    case 'matterId':
    case 'taskId':
    case 'activityCodeId':
    case 'expenseCodeId':
      if (reason === 'required' || reason === 'closed') return t(`${field}.${reason}`)
      if (reason === 'client_mismatch') return t('matterId.clientMismatch')
      if (reason !== 'not_allowed') return t(`${field}.unknown`)
      return t(field === 'taskId' ? 'taskId.notAllowed' : 'expenseCodeId.notAllowed')
    case 'durationMinutes':
    case 'unroundedSeconds':
      return describeHours(violation, t)
    case 'billable':
      return t('billable')
    case 'narrative':
    case 'description':
      if (reason === 'required') return t(`${field}.required`)
      if (reason === 'too_short') return t('narrative.tooShort', { count: Number(detail) })
      if (reason === 'too_long') return t(`${field}.tooLong`, { length: MAX_TEXT_LENGTH })
      return reason === 'forbidden_phrase'
        ? t('forbiddenPhrase', { phrase: detail })
        : t('fallback')
    case 'quantity':
      return describeQuantity(violation, t)
    case 'unitRate':
      return describeUnitRate(violation, context)
    case 'receiptIds':
      if (reason === 'above_maximum') return t('receipts.tooMany', { limit: MAX_RECEIPT_COUNT })
      return reason === 'required' && detail
        ? t('receipts.required', { amount: formatters.formatCurrency(detail, firm.currency) })
        : t('receipts.unknown')
    default:
      return describeUdf(violation, context)
  }
}

function describeHours({ reason, detail = '0' }: Violation, t: TFunction<'rules'>): string {
  switch (reason) {
    case 'required':
      return t('hours.required')
    case 'not_rounded':
      return t('hours.notRounded', { minutes: detail })
    case 'below_minimum':
      return t('hours.belowMinimum', { hours: new Decimal(detail).toFixed() })
    case 'day_limit_exceeded':
      return t('hours.dayLimit', { hours: new Decimal(detail).toFixed() })
    case 'above_maximum':
      return t('hours.aboveMaximum')
    default:
      return t('hours.invalid')
  }
}

function describeQuantity({ reason, detail }: Violation, t: TFunction<'rules'>): string {
  if (reason === 'required') return t('quantity.required')
  if (reason === 'above_maximum') return t('quantity.aboveMaximum')
  // The form's own check names the number of decimal places; the release rule has no detail.
  return detail ? t('quantity.invalid', { places: detail }) : t('quantity.mustBeOne')
}

function describeUnitRate({ reason, detail }: Violation, context: MessageContext): string {
  const { t, firm, formatters } = context
  if (reason === 'required') return t('unitRate.required')
  if (reason === 'not_allowed') return t('unitRate.foreignCurrency', { currency: firm.currency })
  if (reason !== 'above_maximum') return t('unitRate.invalid', { places: MAX_DECIMAL_PLACES })
  return detail && Number(detail) < UNIT_RATE_LIMIT
    ? t('unitRate.aboveCap', { amount: formatters.formatCurrency(detail, firm.currency) })
    : t('unitRate.aboveMaximum')
}

function describeUdf({ field, reason }: Violation, { t, firm }: MessageContext): string {
  const label = firm.udfDefs.find(({ key }) => field === `udf.${key}`)?.label
  if (label === undefined) return t('fallback')
  if (reason === 'required') return t('udf.required', { label })
  if (reason === 'too_long') return t('udf.tooLong', { label, length: MAX_UDF_VALUE_LENGTH })
  return t(reason === 'not_allowed' ? 'udf.notAllowed' : 'udf.invalid', { label })
}
