import { findNarrativeTasks } from './narrative-tasks'

it.each([
  ['(.3)', 18],
  ['(12.25)', 735],
  ['[1,5]', 90],
  ['- 0.3', 18],
  ['(.3 hrs)', 18],
  ['(120 minutes)', 120],
])('ends a task at the itemised time %s before a comma', (bracket, expectedMinutes) => {
  expect(findNarrativeTasks(`Attend trial ${bracket}, draft order`, 1440)).toEqual([
    { text: 'Attend trial', itemisedMinutes: expectedMinutes },
    { text: 'draft order', itemisedMinutes: null },
  ])
})

it('ends a task at a dashed time before a full stop', () => {
  expect(findNarrativeTasks('Review lease - 0.3. Draft reply - 0.7', 60)).toEqual([
    { text: 'Review lease', itemisedMinutes: 18 },
    { text: 'Draft reply', itemisedMinutes: 42 },
  ])
})

it('appends a sentence that is not a task to the itemised task before it', () => {
  expect(findNarrativeTasks('Review lease (0.6). No issues found. Draft reply (0.4)', 60)).toEqual([
    { text: 'Review lease. No issues found', itemisedMinutes: 36 },
    { text: 'Draft reply', itemisedMinutes: 24 },
  ])
})

it('reads an itemised time that follows its task’s full stop', () => {
  expect(findNarrativeTasks('Draft brief. (0.7) Review lease. (0.3)', 60)).toEqual([
    { text: 'Draft brief', itemisedMinutes: 42 },
    { text: 'Review lease', itemisedMinutes: 18 },
  ])
})

it.each([
  'Review approx. 500 documents',
  'Review lease; deed; and guarantee',
  'Review lease; and then deed',
  'REVIEW LEASE; AND DEED',
  'Review lease:\n- rent\n- term',
])('keeps the punctuation and conjunctions within the task %p', (text) => {
  expect(findNarrativeTasks(`${text}; draft reply`, 60)).toMatchObject([
    { text },
    { text: 'draft reply' },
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

it('appends a remark that starts with a task’s verb to the itemised task before it', () => {
  expect(findNarrativeTasks('Draft lease (0.6). Reviewed by J. Smith', 60)).toEqual([
    { text: 'Draft lease. Reviewed by J. Smith', itemisedMinutes: 36 },
  ])
})

it('reads a time before a comma and a remark as text if a later sentence is itemised', () => {
  expect(findNarrativeTasks('Draft brief (0.7), client approved. Review lease (0.3)', 60)).toEqual([
    { text: 'Draft brief (0.7), client approved', itemisedMinutes: null },
    { text: 'Review lease', itemisedMinutes: 18 },
  ])
})

it('assigns a time after a full stop to its sentence if that has no listed verb', () => {
  expect(findNarrativeTasks('Draft brief (0.7). Hearing on motion. (0.3)', 60)).toEqual([
    { text: 'Draft brief', itemisedMinutes: 42 },
    { text: 'Hearing on motion', itemisedMinutes: 18 },
  ])
})

test('an itemised time that follows no text is not a task', () => {
  expect(findNarrativeTasks('(0.5)\nDraft brief; review lease', 60)).toEqual([
    { text: 'Draft brief', itemisedMinutes: null },
    { text: 'review lease', itemisedMinutes: null },
  ])
})
