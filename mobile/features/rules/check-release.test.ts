import type { LocalTimeEntry } from '@/features/sync/local-entry'
import { buildLocalExpenseEntry, buildLocalTimeEntry } from '@/test/builders'
import { buildFormContext } from '@/test/form-context'
import { checkReleases } from './check-release'

function buildEntryWithHours(hours: number, overrides: Partial<LocalTimeEntry> = {}) {
  return buildLocalTimeEntry({
    durationMinutes: hours * 60,
    unroundedSeconds: hours * 3600,
    ...overrides,
  })
}

const DAY_LIMIT_VIOLATION = { field: 'durationMinutes', reason: 'day_limit_exceeded', detail: '24' }

it('rounds a 14-minute timer again from its unrounded time when the unit becomes 15', () => {
  const draft = buildLocalTimeEntry({
    durationMinutes: 18,
    unroundedSeconds: 840,
    timerId: 'timer-1',
  })

  const [check] = checkReleases([draft], buildFormContext({ firm: { roundingMinutes: 15 } }))

  expect(check).toMatchObject({
    entry: { durationMinutes: 15 },
    previousMinutes: 18,
    violations: [],
  })
})

it('keeps a timer that was raised to the minimum', () => {
  const draft = buildLocalTimeEntry({
    durationMinutes: 12,
    unroundedSeconds: 40,
    timerId: 'timer-1',
  })

  const [check] = checkReleases([draft], buildFormContext({ firm: { minEntryHours: '0.2' } }))

  expect(check).toMatchObject({ entry: { durationMinutes: 12 }, previousMinutes: null })
})

it('keeps timer time that was raised to the minimum and has no timerId', () => {
  const draft = buildLocalTimeEntry({ durationMinutes: 12, unroundedSeconds: 180, timerId: null })

  const [check] = checkReleases([draft], buildFormContext({ firm: { minEntryHours: '0.2' } }))

  expect(check).toMatchObject({ entry: { durationMinutes: 12 }, violations: [] })
})

it('does not raise typed hours to a minimum that the firm has since raised', () => {
  const draft = buildLocalTimeEntry({ durationMinutes: 6, unroundedSeconds: 360, timerId: null })

  const [check] = checkReleases([draft], buildFormContext({ firm: { minEntryHours: '0.2' } }))

  expect(check).toMatchObject({
    entry: { durationMinutes: 6 },
    violations: [{ reason: 'below_minimum' }],
  })
})

it('does not round while the client’s rounding unit is unknown', () => {
  const draft = buildLocalTimeEntry({ durationMinutes: 15, unroundedSeconds: 840 })

  const [check] = checkReleases([draft], buildFormContext({ codes: { clients: [] } }))

  expect(check?.previousMinutes).toBeNull()
})

it('does not block an entry because another draft exceeds the day’s limit', () => {
  const entries = [buildEntryWithHours(30), buildEntryWithHours(1)]

  const checks = checkReleases(entries, buildFormContext({ entries }))

  expect(checks.map((check) => check.violations)).toEqual([[DAY_LIMIT_VIOLATION], []])
})

it('counts released and queued hours towards the day’s limit', () => {
  const draft = buildEntryWithHours(1)
  const entries = [
    buildEntryWithHours(12, { status: 'released' }),
    buildEntryWithHours(12, { isQueued: true }),
    draft,
  ]

  expect(checkReleases([draft], buildFormContext({ entries }))[0]?.violations).toEqual([
    DAY_LIMIT_VIOLATION,
  ])
})

it('counts the earlier entries of a batch towards the day’s limit', () => {
  const entries = [buildEntryWithHours(13), buildEntryWithHours(12)]

  const checks = checkReleases(entries, buildFormContext({ entries }))

  expect(checks.map((check) => check.violations)).toEqual([[], [DAY_LIMIT_VIOLATION]])
})

it('exempts a corrected rejection from the lock date', () => {
  const entries = [buildEntryWithHours(1, { wasRejected: true })]
  const context = buildFormContext({ entries, firm: { lockDate: '2027-02-01' } })

  expect(checkReleases(entries, context)[0]?.violations).toEqual([])
})

it('omits an entry that is already queued', () => {
  expect(checkReleases([buildEntryWithHours(1, { isQueued: true })], buildFormContext())).toEqual(
    [],
  )
})

it.each([
  ['tooLarge', [{ field: 'receiptIds', reason: 'invalid' }]],
  ['queued', []],
] as const)('for an expense whose receipt is %s, finds %j', (status, expectedViolations) => {
  const expense = buildLocalExpenseEntry({ receiptIds: ['receipt-1'] })
  const context = buildFormContext({ receiptStatuses: new Map([['receipt-1', status]]) })

  expect(checkReleases([expense], context)[0]?.violations).toEqual(expectedViolations)
})

it('does not compare a draft with the entries of other dates', () => {
  const draft = buildEntryWithHours(1)
  const getId = jest.fn()
  const earlierEntry = buildEntryWithHours(1, { date: '2026-12-01' })
  Object.defineProperty(earlierEntry, 'id', { get: getId })

  checkReleases([draft], buildFormContext({ entries: [earlierEntry, draft] }))

  expect(getId).not.toHaveBeenCalled()
})
