import {
  buildExpenseInput,
  buildLocalTimeEntry,
  buildMatter,
  buildTimeInput,
} from '@/test/builders'
import { buildExpenseValues, buildFormContext, buildTimeValues } from '@/test/form-context'
import { buildEntry } from './build-entry'
import { convertToFormValues } from './form-values'

it('keeps a timer’s unrounded seconds when the hours are not edited', () => {
  const entry = buildTimeInput({ durationMinutes: 18, unroundedSeconds: 842, timerId: 'timer' })

  expect(buildEntry(convertToFormValues(entry, '.'), buildFormContext())).toEqual(entry)
})

it('keeps an expense’s receipts', () => {
  const entry = buildExpenseInput({ receiptIds: ['receipt'] })

  expect(buildEntry(convertToFormValues(entry, '.'), buildFormContext())).toMatchObject({
    receiptIds: ['receipt'],
  })
})

it('round-trips an expense with a rate of three decimal places if the decimal separator is a comma', () => {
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

describe('an abbreviation that ends the narrative', () => {
  const abbreviations = [{ shortcut: 'oc', expansion: 'opposing counsel' }]
  const values = buildTimeValues({ narrative: 'Email oc' })

  it('is expanded if the user typed it', () => {
    expect(buildEntry(values, buildFormContext({ abbreviations }))).toMatchObject({
      narrative: 'Email opposing counsel',
    })
  })

  it('stays if the stored entry has it', () => {
    const entries = [buildLocalTimeEntry({ id: values.id, narrative: 'Email oc' })]

    expect(buildEntry(values, buildFormContext({ abbreviations, entries }))).toMatchObject({
      narrative: 'Email oc',
    })
  })

  it('stays if the text is a copy of another entry’s', () => {
    const entries = [buildLocalTimeEntry({ narrative: 'Email oc' })]

    expect(buildEntry(values, buildFormContext({ abbreviations, entries }))).toMatchObject({
      narrative: 'Email oc',
    })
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

it.each([
  [' 2,5\0', '.', '2.5'],
  ['-2,5', ',', '-2.5'],
  ['.5', '.', '0.5'],
  ['1,250', '.', '1250'],
  ['1,250', ',', '1.25'],
  ['0042', '.', '0042'],
])(
  'stores the user-defined number %j, typed with separator %p, as %s',
  (text, decimalSeparator, expected) => {
    const context = buildFormContext({
      decimalSeparator,
      firm: {
        udfDefs: [
          { key: 'miles', label: 'Miles', type: 'number', required: false, appliesTo: 'time' },
        ],
      },
    })

    expect(buildEntry(buildTimeValues({ udf: { miles: text } }), context).udf).toEqual({
      miles: expected,
    })
  },
)

it('drops the value of a user-defined field that the firm has removed', () => {
  const values = buildTimeValues({ udf: { site: 'Court' } })

  expect(buildEntry(values, buildFormContext()).udf).toEqual({})
})

it('does not read a rate in a foreign currency as one in the firm’s', () => {
  const values = buildExpenseValues({ unitRate: '€80,50' })

  expect(buildEntry(values, buildFormContext())).toMatchObject({ unitRate: null })
})
