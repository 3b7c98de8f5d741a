import type { EntryInput, Violation } from '@tenths/api-client'
import type { CodeLookup } from '@/features/codes/code-lookup'

interface CodeCheck {
  id: string | null
  code: { open: boolean } | undefined
  isRequired: boolean
  isAllowed?: boolean
}

/** Applies the rules that every code field shares. */
export function checkCode(
  field: string,
  { id, code, isRequired, isAllowed = true }: CodeCheck,
): Violation | null {
  if (id === null) return isRequired ? { field, reason: 'required' } : null
  if (!code) return { field, reason: 'unknown_code' }
  if (!code.open) return { field, reason: 'closed' }
  return isAllowed ? null : { field, reason: 'not_allowed' }
}

export function checkMatter(
  { clientId, matterId }: EntryInput,
  codes: CodeLookup,
): Violation | null {
  const matter = codes.getMatter(matterId)
  if (matter && clientId !== null && matter.clientId !== clientId) {
    return { field: 'matterId', reason: 'client_mismatch' }
  }
  return checkCode('matterId', { id: matterId, code: matter, isRequired: true })
}
