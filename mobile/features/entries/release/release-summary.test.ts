import type { ReleaseCheck } from '@/features/rules/check-release'
import { buildLocalExpenseEntry, buildLocalTimeEntry, buildTimer } from '@/test/builders'
import { summarizeRelease } from './release-summary'

function buildCheck(overrides: Partial<ReleaseCheck> = {}): ReleaseCheck {
  return {
    entry: buildLocalTimeEntry(),
    previousMinutes: null,
    violations: [],
    warnings: [],
    ...overrides,
  }
}

describe('summarizeRelease', () => {
  it('totals billable time, non-billable time and expenses', () => {
    const summary = summarizeRelease(
      [
        buildCheck({ entry: buildLocalTimeEntry({ durationMinutes: 144 }) }),
        buildCheck({ entry: buildLocalTimeEntry({ durationMinutes: 36, billable: false }) }),
        buildCheck({ entry: buildLocalExpenseEntry() }),
      ],
      [],
    )
    expect(summary).toMatchObject({ totalMinutes: 180, expenseAmount: '37.50' })
  })

  it('omits an invalid entry from the totals', () => {
    const invalidCheck = buildCheck({ violations: [{ field: 'matterId', reason: 'closed' }] })
    expect(summarizeRelease([buildCheck(), invalidCheck], []).totalMinutes).toBe(60)
  })

  it.each<[string, Partial<ReleaseCheck>]>([
    ['a warning', { warnings: ['vague_wording'] }],
    ['changed hours', { previousMinutes: 54 }],
    [
      'the hours of a long timer',
      { entry: buildLocalTimeEntry({ timerId: 'timer-1', durationMinutes: 900 }) },
    ],
  ])('lists an entry with %s first among the valid ones', (_description, overrides) => {
    const plainCheck = buildCheck()
    const flaggedCheck = buildCheck(overrides)
    expect(summarizeRelease([plainCheck, flaggedCheck], []).validChecks).toEqual([
      flaggedCheck,
      plainCheck,
    ])
  })

  it('lists a draft that a timer continues first among the valid ones', () => {
    const plainCheck = buildCheck()
    const continuedCheck = buildCheck()
    const timer = buildTimer({ continuedEntryId: continuedCheck.entry.id })
    expect(summarizeRelease([plainCheck, continuedCheck], [timer]).validChecks).toEqual([
      continuedCheck,
      plainCheck,
    ])
  })
})
