import type { Violation } from '@tenths/api-client'
import { buildClient, buildGuidelines, buildLocalTimeEntry } from '@/test/builders'
import { buildExpenseValues, buildFormContext, buildTimeValues } from '@/test/form-context'
import { findBlockingViolations, findVisibleViolations } from './validate-form'

function listReasons(violations: Violation[]) {
  return violations.map(({ field, reason }) => `${field}: ${reason}`)
}

const emptyValues = buildTimeValues({ hours: '', clientId: null, matterId: null, narrative: '' })

describe('saving a draft', () => {
  it('accepts empty required fields', () => {
    expect(findBlockingViolations(emptyValues, 'save', buildFormContext())).toEqual([])
  })

  it('accepts a narrative of 4,000 code points', () => {
    const values = buildTimeValues({ narrative: '😀'.repeat(4000) })

    expect(findBlockingViolations(values, 'save', buildFormContext())).toEqual([])
  })

  it('accepts a quantity and a unit rate with four decimal places', () => {
    const values = buildExpenseValues({ quantity: '1.2345', unitRate: '0.6555' })

    expect(findBlockingViolations(values, 'save', buildFormContext())).toEqual([])
  })

  it('accepts 10 minutes where the minimum is 0.17 h', () => {
    const context = buildFormContext({ firm: { roundingMinutes: 10, minEntryHours: '0.17' } })

    expect(findBlockingViolations(buildTimeValues({ hours: '10m' }), 'save', context)).toEqual([])
  })

  it('accepts unedited hours below a minimum that the firm has since raised', () => {
    const context = buildFormContext({ firm: { minEntryHours: '0.2' } })
    const values = buildTimeValues({
      duration: { source: 'stored', durationMinutes: 6, unroundedSeconds: 360 },
    })

    expect(findBlockingViolations(values, 'save', context)).toEqual([])
  })

  it('refuses a start and an end that are less than the minimum apart', () => {
    const context = buildFormContext({ firm: { minEntryHours: '0.2' } })
    const values = buildTimeValues({
      duration: { source: 'range', startTime: '09:00', endTime: '09:05' },
    })

    expect(listReasons(findBlockingViolations(values, 'save', context))).toEqual([
      'durationMinutes: below_minimum',
    ])
  })

  it.each([
    ['durationMinutes: invalid', buildTimeValues({ hours: 'abc' })],
    ['durationMinutes: below_minimum', buildTimeValues({ hours: '0.1' })],
    ['durationMinutes: above_maximum', buildTimeValues({ hours: '10000.1' })],
    ['narrative: too_long', buildTimeValues({ narrative: 'a'.repeat(4001) })],
    ['description: too_long', buildExpenseValues({ description: 'a'.repeat(4001) })],
    ['udf.note: too_long', buildTimeValues({ udf: { note: 'a'.repeat(201) } })],
    ['date: invalid', buildTimeValues({ date: '1999-12-31' })],
    ['quantity: invalid', buildExpenseValues({ quantity: 'three' })],
    ['quantity: above_maximum', buildExpenseValues({ quantity: '1000000' })],
    ['unitRate: invalid', buildExpenseValues({ unitRate: '0.12345' })],
    ['unitRate: not_allowed', buildExpenseValues({ unitRate: '€80' })],
    ['unitRate: above_maximum', buildExpenseValues({ unitRate: '100000000' })],
  ])('refuses %s', (expected, values) => {
    const context = buildFormContext({
      firm: {
        minEntryHours: '0.2',
        udfDefs: [{ key: 'note', label: 'Note', type: 'text', required: false, appliesTo: 'both' }],
      },
    })

    expect(listReasons(findBlockingViolations(values, 'save', context))).toEqual([expected])
  })
})

describe('the day’s limit', () => {
  const thirtyHourDraft = buildLocalTimeEntry({ durationMinutes: 1800 })

  it.each(['save', 'release'] as const)('blocks a %s that takes the drafts over it', (action) => {
    const context = buildFormContext({ entries: [buildLocalTimeEntry({ durationMinutes: 1410 })] })

    expect(listReasons(findBlockingViolations(buildTimeValues(), action, context))).toEqual([
      'durationMinutes: day_limit_exceeded',
    ])
  })

  it('does not count the hours of another date', () => {
    const context = buildFormContext({ entries: [{ ...thirtyHourDraft, date: '2027-01-21' }] })

    expect(findBlockingViolations(buildTimeValues(), 'save', context)).toEqual([])
  })

  it('allows a save that shortens a day which is still over it', () => {
    const values = buildTimeValues({ id: thirtyHourDraft.id, hours: '28' })
    const context = buildFormContext({ entries: [thirtyHourDraft] })

    expect(findBlockingViolations(values, 'save', context)).toEqual([])
  })

  it('blocks a save that adds to a day which is already over it', () => {
    const context = buildFormContext({ entries: [thirtyHourDraft] })

    expect(listReasons(findBlockingViolations(buildTimeValues(), 'save', context))).toEqual([
      'durationMinutes: day_limit_exceeded',
    ])
  })

  it('allows a release on a day that another draft has taken over it', () => {
    const context = buildFormContext({ entries: [thirtyHourDraft] })

    expect(findBlockingViolations(buildTimeValues(), 'release', context)).toEqual([])
  })
})

describe('while typing', () => {
  const guidelines = buildGuidelines({ activityRequired: true, minNarrativeLength: 20 })
  const context = buildFormContext({ codes: { clients: [buildClient({ guidelines })] } })

  it('shows no error on fields that the user has not reached', () => {
    expect(findVisibleViolations({ ...emptyValues, clientId: 'client-1' }, false, context)).toEqual(
      [],
    )
  })

  it('shows the client’s guidelines once there is a narrative', () => {
    const values = buildTimeValues({ hours: '', narrative: 'Call' })

    expect(listReasons(findVisibleViolations(values, false, context))).toEqual([
      'activityCodeId: required',
      'narrative: too_short',
    ])
  })
})
