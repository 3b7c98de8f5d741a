import { findNarrativeTasks } from './narrative-tasks'

it.each([
  ['(.3)', 18],
  ['(12.25)', 735],
  ['[1,5]', 90],
])('ends a task at the itemised time %s before a comma', (bracket, expectedMinutes) => {
  expect(findNarrativeTasks(`Attend trial ${bracket}, draft order`, 1440)).toEqual([
    { text: 'Attend trial', itemisedMinutes: expectedMinutes },
    { text: 'draft order', itemisedMinutes: null },
  ])
})

it('ends a task at a sentence whose bracketed number exceeds maxMinutes', () => {
  expect(findNarrativeTasks('Revise clause (4.2). Draft reply', 60)).toEqual([
    { text: 'Revise clause (4.2)', itemisedMinutes: null },
    { text: 'Draft reply', itemisedMinutes: null },
  ])
})

it('keeps the closing bracket of a remark that ends with an itemised time', () => {
  expect(findNarrativeTasks('Call with client (lease terms - 0.3)', 60)).toEqual([
    { text: 'Call with client (lease terms)', itemisedMinutes: 18 },
  ])
})
