import type { Violation } from '@tenths/api-client'
import type { LocalTimeEntry } from '@/features/sync/local-entry'
import {
  buildConflict,
  buildFirmSettings,
  buildLocalExpenseEntry,
  buildLocalTimeEntry,
  buildMatter,
} from '@/test/builders'
import { buildRequirementContext } from '@/test/requirement-context'
import { findEntryProblem, listUnresolvedViolations, type EntryProblem } from './entry-problems'

describe('findEntryProblem', () => {
  it.each<[string, EntryProblem | null, Partial<LocalTimeEntry>]>([
    ['a complete draft', null, {}],
    ['a released entry', null, { status: 'released' }],
    ['a queued entry', null, { isQueued: true }],
    [
      'a queued entry with an earlier refusal',
      null,
      { isQueued: true, violations: [{ field: 'matterId', reason: 'closed' }] },
    ],
    ['a corrected rejection', null, { wasRejected: true, rejectReason: 'Name the subject' }],
    ['a rejected entry', 'rejected', { status: 'rejected' }],
    ['a refused release', 'refused', { violations: [{ field: 'matterId', reason: 'closed' }] }],
    ['a draft without a matter', 'incomplete', { matterId: null }],
    ['a draft edited on two phones', 'conflict', { conflict: buildConflict('edited_elsewhere') }],
    [
      'an edit of an entry released elsewhere',
      'conflict',
      { status: 'released', conflict: buildConflict('released_elsewhere') },
    ],
    [
      'time on a timer stopped elsewhere',
      'additionalTime',
      { conflict: buildConflict('additional_time') },
    ],
  ])('classifies %s as %s', (_description, expectedProblem, overrides) => {
    expect(findEntryProblem(buildLocalTimeEntry(overrides), buildRequirementContext())).toBe(
      expectedProblem,
    )
  })
})

describe('listUnresolvedViolations', () => {
  const lockViolation: Violation = { field: 'date', reason: 'date_locked', detail: '2027-02-01' }

  it.each<[string, Violation]>([
    ['matter', { field: 'matterId', reason: 'closed' }],
    ['period', lockViolation],
  ])('omits the violation of a %s that has reopened', (_subject, violation) => {
    const entry = buildLocalTimeEntry({ violations: [violation] })

    expect(listUnresolvedViolations(entry, buildRequirementContext())).toEqual([])
  })

  it('keeps the violation of a period that is still locked', () => {
    const entry = buildLocalTimeEntry({ date: '2027-01-22', violations: [lockViolation] })
    const context = {
      ...buildRequirementContext(),
      firm: buildFirmSettings({ lockDate: '2027-02-01' }),
    }

    expect(listUnresolvedViolations(entry, context)).toEqual([lockViolation])
  })

  it('returns a lock date that was set after the refusal, once the matter has reopened', () => {
    const entry = buildLocalTimeEntry({
      date: '2027-01-22',
      violations: [{ field: 'matterId', reason: 'closed' }],
    })
    const context = {
      ...buildRequirementContext(),
      firm: buildFirmSettings({ lockDate: '2027-02-01' }),
    }

    expect(listUnresolvedViolations(entry, context)).toEqual([lockViolation])
  })

  it('returns a matter that was closed after the refusal, once the period has reopened', () => {
    const entry = buildLocalTimeEntry({ violations: [lockViolation] })
    const context = buildRequirementContext()
    const codes = { ...context.codes, getMatter: () => buildMatter({ open: false }) }

    expect(listUnresolvedViolations(entry, { ...context, codes })).toEqual([
      { field: 'matterId', reason: 'closed' },
    ])
  })

  it('keeps a violation that only the server can check', () => {
    const violation: Violation = { field: 'receiptIds', reason: 'unknown_code' }
    const entry = buildLocalExpenseEntry({ violations: [violation] })

    expect(listUnresolvedViolations(entry, buildRequirementContext())).toEqual([violation])
  })
})
