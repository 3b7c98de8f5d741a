import type { ClientGuidelines, EntryInput, FirmSettings, Violation } from '@tenths/api-client'
import { checkCode, checkMatter } from './code-rules'
import { getEntryText } from './entry-text'
import { checkExpenseEntry } from './expense-rules'
import { containsPhrase } from './phrases'
import type { ReleaseContext } from './release-context'
import { countCodePoints } from './storable-text'
import { checkTimeEntry } from './time-rules'
import { checkUdf, listUdfDefs } from './udf-rules'

/**
 * Returns the release rules that `entry` breaks, at most one for each field. The server applies the
 * same rules; `server/api/rule-cases.json` runs against both implementations.
 */
export function validateRelease(entry: EntryInput, context: ReleaseContext): Violation[] {
  const { firm, codes } = context
  const client = codes.getClient(entry.clientId)
  return [
    checkLockDate(entry.date, context),
    checkCode('clientId', { id: entry.clientId, code: client, isRequired: true }),
    checkMatter(entry, codes),
    ...(entry.kind === 'time' ? checkTimeEntry(entry, context) : checkExpenseEntry(entry, context)),
    checkText(entry, firm, client?.guidelines),
    ...listUdfDefs(firm, entry.kind).map((definition) => checkUdf(definition, entry.udf)),
  ].filter((violation) => violation !== null)
}

export function checkLockDate(
  date: string,
  { firm, wasRejected }: Pick<ReleaseContext, 'firm' | 'wasRejected'>,
): Violation | null {
  return firm.lockDate !== null && date < firm.lockDate && !wasRejected
    ? { field: 'date', reason: 'date_locked', detail: firm.lockDate }
    : null
}

function checkText(
  entry: EntryInput,
  firm: FirmSettings,
  guidelines: ClientGuidelines | undefined,
): Violation | null {
  const field = entry.kind === 'time' ? 'narrative' : 'description'
  const text = getEntryText(entry).trim()
  if (text === '' && firm.narrativeRequired) return { field, reason: 'required' }
  if (!guidelines) return null

  if (entry.kind === 'time' && countCodePoints(text) < guidelines.minNarrativeLength) {
    return { field, reason: 'too_short', detail: String(guidelines.minNarrativeLength) }
  }
  const phrase = guidelines.forbiddenPhrases.find((candidate) => containsPhrase(text, candidate))
  return phrase === undefined ? null : { field, reason: 'forbidden_phrase', detail: phrase }
}
