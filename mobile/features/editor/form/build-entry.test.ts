import { buildExpenseInput, buildMatter, buildTimeInput } from '@/test/builders'
import { buildFormContext, buildTimeValues } from '@/test/form-context'
import { buildEntry } from './build-entry'
import { convertToFormValues } from './form-values'

it('keeps a timer’s unrounded seconds when the hours are untouched', () => {
  const entry = buildTimeInput({ durationMinutes: 18, unroundedSeconds: 842, timerId: 'timer' })

  expect(buildEntry(convertToFormValues(entry, '.'), buildFormContext())).toEqual(entry)
})

it('keeps an expense’s receipts', () => {
  const entry = buildExpenseInput({ receiptIds: ['receipt'] })

  expect(buildEntry(convertToFormValues(entry, '.'), buildFormContext())).toMatchObject({
    receiptIds: ['receipt'],
  })
})

it('round-trips an expense with a three-place rate if the decimal separator is a comma', () => {
  const entry = buildExpenseInput({ unitRate: '1.255' })
  const context = buildFormContext({ decimalSeparator: ',' })

  expect(buildEntry(convertToFormValues(entry, ','), context)).toEqual(entry)
})

it('dates an overnight range by its start', () => {
  const values = buildTimeValues({
    duration: { source: 'range', startTime: '23:30', endTime: '00:45' },
  })

  expect(buildEntry(values, buildFormContext())).toMatchObject({
    date: '2027-01-22',
    durationMinutes: 78,
  })
})

it('removes NUL from pasted text', () => {
  const values = buildTimeValues({ narrative: 'Draft\0 brief' })

  expect(buildEntry(values, buildFormContext())).toMatchObject({ narrative: 'Draft brief' })
})

it('makes an entry on a non-billable matter non-billable', () => {
  const context = buildFormContext({ codes: { matters: [buildMatter({ billable: false })] } })

  expect(buildEntry(buildTimeValues(), context)).toMatchObject({ billable: false })
})

it('stores a user-defined number with a decimal point', () => {
  const context = buildFormContext({
    firm: {
      udfDefs: [
        { key: 'miles', label: 'Miles', type: 'number', required: false, appliesTo: 'time' },
      ],
    },
  })

  expect(buildEntry(buildTimeValues({ udf: { miles: ' 2,5\0' } }), context).udf).toEqual({
    miles: '2.5',
  })
})
