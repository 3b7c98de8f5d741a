import {
  buildClient,
  buildFirmSettings,
  buildGuidelines,
  buildLocalExpenseEntry,
  buildLocalTimeEntry,
} from '@/test/builders'
import { createCodeLookup } from '@/test/code-lookup'
import { buildRequirementContext } from '@/test/requirement-context'
import { isDraftIncomplete, isFromLongTimer } from './entry-state'

const context = buildRequirementContext()

it.each([
  ['a matter', buildLocalTimeEntry({ matterId: null })],
  ['hours', buildLocalTimeEntry({ durationMinutes: null })],
  ['a narrative', buildLocalTimeEntry({ narrative: ' ' })],
  ['an expense code', buildLocalExpenseEntry({ expenseCodeId: null })],
  ['a unit rate', buildLocalExpenseEntry({ unitRate: '0.00' })],
])('marks a draft without %s as incomplete', (_missing, draft) => {
  expect(isDraftIncomplete(draft, context)).toBe(true)
})

it('marks a draft without a required user-defined field as incomplete', () => {
  const firm = buildFirmSettings({
    udfDefs: [{ key: 'site', label: 'Site', type: 'text', required: true, appliesTo: 'time' }],
  })

  expect(isDraftIncomplete(buildLocalTimeEntry(), { ...context, firm })).toBe(true)
})

it.each([
  ['a task', { taskRequired: true }, buildLocalTimeEntry({ taskId: null })],
  ['an activity', { activityRequired: true }, buildLocalTimeEntry({ activityCodeId: null })],
  ['a receipt', { receiptRequiredAbove: '25.00' }, buildLocalExpenseEntry()],
])(
  'marks a draft without %s that its client requires as incomplete',
  (_missing, overrides, draft) => {
    const codes = createCodeLookup({
      clients: [buildClient({ guidelines: buildGuidelines(overrides) })],
    })

    expect(isDraftIncomplete(draft, { ...context, codes })).toBe(true)
  },
)

it('does not mark a complete draft while its codes are loading', () => {
  const codes = createCodeLookup({ clients: [], matters: [], tasks: [] })

  expect(isDraftIncomplete(buildLocalTimeEntry(), { ...context, codes })).toBe(false)
})

it.each([
  ['a complete time entry', buildLocalTimeEntry()],
  ['a complete expense', buildLocalExpenseEntry()],
  ['a released entry', buildLocalTimeEntry({ status: 'released', narrative: '' })],
])('does not mark %s', (_case, entry) => {
  expect(isDraftIncomplete(entry, context)).toBe(false)
})

it.each([
  [240, false],
  [246, true],
])('reports whether a timer of %d minutes is long: %p', (durationMinutes, expected) => {
  expect(isFromLongTimer(buildLocalTimeEntry({ durationMinutes, timerId: 'timer-1' }))).toBe(
    expected,
  )
})
