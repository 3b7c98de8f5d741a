import type { ExpenseCode, ExpenseEntryInput, Violation } from '@tenths/api-client'
import Decimal from 'decimal.js'
import { calculateAmount } from './amounts'
import { checkCode } from './code-rules'
import type { ReleaseContext } from './release-context'

/** Applies the release rules that only expenses have. */
export function checkExpenseEntry(
  entry: ExpenseEntryInput,
  { codes, receiptsEnabled }: ReleaseContext,
): (Violation | null)[] {
  const guidelines = codes.getClient(entry.clientId)?.guidelines
  const code = codes.getExpenseCode(entry.expenseCodeId)
  return [
    checkCode('expenseCodeId', {
      id: entry.expenseCodeId,
      code,
      isRequired: true,
      isAllowed: !code || !guidelines?.prohibitedExpenseCodeIds.includes(code.id),
    }),
    checkQuantity(new Decimal(entry.quantity ?? 0), code),
    checkUnitRate(new Decimal(entry.unitRate ?? 0), code && guidelines?.unitRateCaps[code.id]),
    receiptsEnabled ? checkReceipts(entry, guidelines?.receiptRequiredAbove ?? null) : null,
  ]
}

function checkQuantity(quantity: Decimal, code: ExpenseCode | undefined): Violation | null {
  if (quantity.isZero()) return { field: 'quantity', reason: 'required' }
  return code?.requiresQuantity === false && !quantity.eq(1)
    ? { field: 'quantity', reason: 'invalid' }
    : null
}

function checkUnitRate(unitRate: Decimal, cap: string | undefined): Violation | null {
  if (unitRate.isZero()) return { field: 'unitRate', reason: 'required' }
  return cap !== undefined && unitRate.gt(cap)
    ? { field: 'unitRate', reason: 'above_maximum', detail: cap }
    : null
}

function checkReceipts(entry: ExpenseEntryInput, threshold: string | null): Violation | null {
  if (threshold === null || entry.receiptIds.length > 0) return null
  return new Decimal(calculateAmount(entry.quantity, entry.unitRate) ?? 0).gt(threshold)
    ? { field: 'receiptIds', reason: 'required', detail: threshold }
    : null
}
