import { buildFirmSettings, buildLocalExpenseEntry, buildLocalTimeEntry } from '@/test/builders'
import { isDraftIncomplete } from './entry-state'

const firm = buildFirmSettings()

it.each([
  ['a matter', buildLocalTimeEntry({ matterId: null })],
  ['hours', buildLocalTimeEntry({ durationMinutes: null })],
  ['a narrative', buildLocalTimeEntry({ narrative: ' ' })],
  ['an expense code', buildLocalExpenseEntry({ expenseCodeId: null })],
  ['a unit rate', buildLocalExpenseEntry({ unitRate: '0.00' })],
])('marks a draft without %s as incomplete', (_missing, draft) => {
  expect(isDraftIncomplete(draft, firm)).toBe(true)
})

it('marks a draft without a required user-defined field as incomplete', () => {
  const firmWithField = buildFirmSettings({
    udfDefs: [{ key: 'site', label: 'Site', type: 'text', required: true, appliesTo: 'time' }],
  })

  expect(isDraftIncomplete(buildLocalTimeEntry(), firmWithField)).toBe(true)
})

it.each([
  ['a complete time entry', buildLocalTimeEntry()],
  ['a complete expense', buildLocalExpenseEntry()],
  ['a released entry', buildLocalTimeEntry({ status: 'released', narrative: '' })],
])('does not mark %s', (_case, entry) => {
  expect(isDraftIncomplete(entry, firm)).toBe(false)
})
