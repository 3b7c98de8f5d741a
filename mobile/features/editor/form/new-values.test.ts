import {
  buildExpenseCode,
  buildLocalExpenseEntry,
  buildTask,
  buildTimeInput,
} from '@/test/builders'
import { buildFormContext } from '@/test/form-context'
import { createNewValues, hasContent, type NewEntryOptions } from './new-values'

const options: NewEntryOptions = { id: 'new-entry', kind: 'time', date: '2027-01-25' }

it('starts a time entry with the default task', () => {
  const context = buildFormContext({ defaultTaskId: 'task-1' })

  expect(createNewValues(options, context)).toMatchObject({ taskId: 'task-1' })
})

it('does not apply a default task that is closed', () => {
  const context = buildFormContext({
    defaultTaskId: 'task-1',
    codes: { tasks: [buildTask({ open: false })] },
  })

  expect(createNewValues(options, context)).toMatchObject({ taskId: null })
})

describe('a duplicate of a timer’s entry', () => {
  const original = buildTimeInput({
    durationMinutes: 18,
    unroundedSeconds: 840,
    timerId: 'timer-1',
  })
  const values = createNewValues({ ...options, original }, buildFormContext())

  it('has the billed hours without the measured seconds', () => {
    expect(values).toMatchObject({ duration: { durationMinutes: 18, unroundedSeconds: null } })
  })

  it('has no timer', () => {
    expect(values).toMatchObject({ timerId: null })
  })
})

it('takes only the client, matter and user-defined fields from the previous expense', () => {
  const previous = buildLocalExpenseEntry({ udf: { office: 'Leeds' }, receiptIds: ['receipt-1'] })
  const context = buildFormContext({
    entries: [previous],
    firm: {
      udfDefs: [
        { key: 'office', label: 'Office', type: 'text', required: true, appliesTo: 'both' },
      ],
    },
  })

  expect(createNewValues({ ...options, kind: 'expense', previous }, context)).toEqual({
    id: 'new-entry',
    kind: 'expense',
    date: '2027-01-25',
    clientId: 'client-1',
    matterId: 'matter-1',
    udf: { office: 'Leeds' },
    expenseCodeId: null,
    quantity: '',
    unitRate: '',
    description: '',
    receiptIds: [],
  })
})

it('does not count a narrative of only whitespace as content', () => {
  const context = buildFormContext()
  const values = { ...createNewValues(options, context), narrative: ' \n' }

  expect(hasContent(values, context.codes)).toBe(false)
})

it.each(['quantity', 'unitRate'])('does not count a %s of only whitespace as content', (field) => {
  const context = buildFormContext()
  const values = { ...createNewValues({ ...options, kind: 'expense' }, context), [field]: ' ' }

  expect(hasContent(values, context.codes)).toBe(false)
})

it.each([
  [true, true],
  [false, false],
])(
  'with requiresQuantity %s, counts a quantity of 1 as content: %s',
  (requiresQuantity, expected) => {
    const expenseCode = buildExpenseCode({ requiresQuantity })
    const context = buildFormContext({ codes: { expenseCodes: [expenseCode] } })
    const emptyValues = createNewValues({ ...options, kind: 'expense' }, context)
    const values = { ...emptyValues, expenseCodeId: expenseCode.id, quantity: '1' }

    expect(hasContent(values, context.codes)).toBe(expected)
  },
)
