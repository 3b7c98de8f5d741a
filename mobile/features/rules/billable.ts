import type { CodeLookup } from '@/features/codes/code-lookup'

/** The user's choice on an entry or timer. A timer without one counts as billable. */
interface BillableChoice {
  billable?: boolean
  matterId: string | null
}

/** A null or unknown `matterId` counts as billable. */
export function isMatterBillable(matterId: string | null, codes: CodeLookup): boolean {
  return codes.getMatter(matterId)?.billable !== false
}

/** Time is billable unless the user or its matter makes it non-billable. */
export function isBillable(
  { billable = true, matterId }: BillableChoice,
  codes: CodeLookup,
): boolean {
  return billable && isMatterBillable(matterId, codes)
}

/** Time that is non-billable only because of its matter becomes billable on another. */
export function isBillableOnOtherMatter(
  { billable = true, matterId }: BillableChoice,
  codes: CodeLookup,
): boolean {
  return billable || !isMatterBillable(matterId, codes)
}
