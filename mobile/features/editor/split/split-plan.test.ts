import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import type { LocalTimeEntry } from '@/features/sync/local-entry'
import {
  buildClient,
  buildFirmSettings,
  buildGuidelines,
  buildLocalTimeEntry,
  buildMatter,
} from '@/test/builders'
import { buildFormContext, buildTimeValues } from '@/test/form-context'
import {
  addPart,
  changePartMatter,
  divideHoursEvenly,
  planSplit,
  proposeParts,
  type PlannedPart,
} from './split-plan'

const ABBREVIATIONS = [{ shortcut: 'oc', expansion: 'opposing counsel' }]

function buildContext(overrides: Partial<LocalTimeEntry>) {
  const original = buildLocalTimeEntry(overrides)
  const quarterHourClient = buildClient({
    id: 'client-2',
    guidelines: buildGuidelines({ roundingMinutes: 15 }),
  })
  const context = buildFormContext({
    entries: [original],
    codes: {
      clients: [buildClient(), quarterHourClient],
      matters: [
        buildMatter(),
        buildMatter({ id: 'matter-2' }),
        buildMatter({ id: 'pro-bono', billable: false }),
      ],
    },
  })
  return { ...context, original, createId: randomUUID }
}

function listEntries(plan: PlannedPart[]) {
  return plan.map(({ entry }) => entry).filter((entry) => entry.kind === 'time')
}

it('proposes one entry for each task, with its itemised time', () => {
  const context = buildContext({
    narrative: 'Draft brief (1.2); call with client on exhibits (.3)',
    durationMinutes: 90,
    unroundedSeconds: 5400,
  })

  expect(listEntries(planSplit(proposeParts(context), context))).toMatchObject([
    { narrative: 'Draft brief', durationMinutes: 72 },
    { narrative: 'Call with client on exhibits', durationMinutes: 18 },
  ])
})

it('divides the time evenly if only some tasks are itemised', () => {
  const context = buildContext({ narrative: 'Draft brief (.2); call with client on exhibits' })

  expect(listEntries(planSplit(proposeParts(context), context))).toMatchObject([
    { durationMinutes: 30 },
    { durationMinutes: 30 },
  ])
})

it('keeps a bracketed number in the narrative if it exceeds the entry’s hours', () => {
  const context = buildContext({ narrative: 'Revise clause (4.2); review clause (7.1)' })

  expect(proposeParts(context)).toMatchObject([
    { narrative: 'Revise clause (4.2)' },
    { narrative: 'Review clause (7.1)' },
  ])
})

it('keeps the words between two bracketed numbers that are not durations', () => {
  const context = buildContext({ narrative: 'Review clauses (4.2) and (7.1); draft reply' })

  expect(proposeParts(context)).toMatchObject([
    { narrative: 'Review clauses (4.2) and (7.1)' },
    { narrative: 'Draft reply' },
  ])
})

it('keeps an abbreviation that ends a task of the original', () => {
  const context = {
    ...buildContext({ narrative: 'Travel to OC; attend hearing' }),
    abbreviations: ABBREVIATIONS,
  }

  const plan = planSplit(proposeParts(context), context)

  expect(plan[0]?.entry).toMatchObject({ narrative: 'Travel to OC' })
})

it('expands an abbreviation typed at the end of a part', () => {
  const context = { ...buildContext({}), abbreviations: ABBREVIATIONS }

  const plan = planSplit(
    [buildTimeValues({ narrative: 'Call with oc' }), buildTimeValues()],
    context,
  )

  expect(plan[0]?.entry).toMatchObject({ narrative: 'Call with opposing counsel' })
})

it('leaves the id and the timer with the first entry only', () => {
  const context = buildContext({ id: 'original', timerId: 'timer' })

  expect(proposeParts(context)).toMatchObject([
    { id: 'original', timerId: 'timer' },
    { id: expect.not.stringMatching('original'), timerId: null },
  ])
})

describe('moving a new part to another matter', () => {
  it('keeps the task that the user chose for the original', () => {
    const context = buildContext({ taskId: 'task-1' })
    const part = proposeParts(context)[1]!

    expect(changePartMatter(part, 'matter-2', context).taskId).toBe('task-1')
  })

  it('keeps the user’s non-billable choice after a non-billable matter was picked first', () => {
    const context = buildContext({ billable: false })
    const part = changePartMatter(proposeParts(context)[1]!, 'pro-bono', context)

    expect(changePartMatter(part, 'matter-2', context).billable).toBe(false)
  })
})

it('rounds each entry with its own client’s unit', () => {
  const parts = [buildTimeValues({ hours: '0.4' }), buildTimeValues({ clientId: 'client-2' })]

  expect(listEntries(planSplit(parts, buildContext({})))).toMatchObject([
    { unroundedSeconds: 1440, durationMinutes: 24 },
    { unroundedSeconds: 2160, durationMinutes: 45 },
  ])
})

it('refuses a plan that leaves the last entry no time', () => {
  const plan = planSplit([buildTimeValues({ hours: '1.0' }), buildTimeValues()], buildContext({}))

  expect(plan[1]?.violations).toEqual([{ field: 'durationMinutes', reason: 'required' }])
})

it('refuses a plan whose rounding takes the day over its limit', () => {
  const context = buildContext({ durationMinutes: 1440, unroundedSeconds: 86_400 })

  const plan = planSplit([buildTimeValues({ hours: '7m' }), buildTimeValues()], context)

  expect(plan[0]?.violations).toMatchObject([{ reason: 'day_limit_exceeded' }])
})

it('accepts a plan that adds no time to a day already over its limit', () => {
  const context = buildContext({ durationMinutes: 1800, unroundedSeconds: 108_000 })

  const plan = planSplit(proposeParts(context), context)

  expect(plan.map((part) => part.violations)).toEqual([[], []])
})

it('refuses an entry below the firm’s minimum', () => {
  const context = { ...buildContext({}), firm: buildFirmSettings({ minEntryHours: '0.2' }) }

  const plan = planSplit([buildTimeValues({ hours: '0.9' }), buildTimeValues()], context)

  expect(plan[1]?.violations).toMatchObject([{ reason: 'below_minimum' }])
})

it('keeps the unrounded total exactly, for any duration and number of entries', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 80_000 }),
      fc.nat(8),
      fc.boolean(),
      (seconds, addedCount, isEven) => {
        const context = buildContext({ unroundedSeconds: seconds })
        let parts = proposeParts(context)
        for (let index = 0; index < addedCount; index += 1) parts = addPart(parts, context)

        const entries = listEntries(
          planSplit(isEven ? divideHoursEvenly(parts, context) : parts, context),
        )

        expect(entries.reduce((total, entry) => total + (entry.unroundedSeconds ?? 0), 0)).toBe(
          seconds,
        )
      },
    ),
  )
})
