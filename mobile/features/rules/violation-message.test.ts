import type { ViolationReason } from '@tenths/api-client'
import { createFormatters } from '@/lib/formatters'
import { i18n } from '@/lib/i18n/i18n'
import { buildFirmSettings } from '@/test/builders'
import { describeViolation } from './violation-message'

const context = {
  t: i18n.getFixedT('en', 'rules'),
  formatters: createFormatters('en-GB'),
  firm: buildFirmSettings({
    udfDefs: [
      { key: 'site', label: 'Work location', type: 'code', required: true, appliesTo: 'both' },
    ],
  }),
}

it.each<[string, ViolationReason, string | undefined, string]>([
  [
    'date',
    'date_locked',
    '2027-02-01',
    'Billing is closed before 1 Feb 2027. If the date is right, ask your billing team.',
  ],
  ['matterId', 'closed', undefined, 'This matter is closed. Choose an open one.'],
  [
    'matterId',
    'client_mismatch',
    undefined,
    'This matter belongs to another client. Choose it again.',
  ],
  ['clientId', 'unknown_code', undefined, 'This client is no longer listed. Choose another.'],
  ['expenseCodeId', 'not_allowed', undefined, 'This client doesn’t pay for this kind of expense.'],
  ['durationMinutes', 'below_minimum', '0.20', 'Enter at least 0.2 h.'],
  ['durationMinutes', 'day_limit_exceeded', '24.00', 'This takes the day over the 24 h limit.'],
  ['narrative', 'too_short', '1', 'This client asks for a narrative.'],
  ['narrative', 'too_short', '20', 'This client asks for a narrative of at least 20 characters.'],
  ['narrative', 'too_long', undefined, 'Shorten the narrative to 4,000 characters.'],
  ['description', 'forbidden_phrase', 'misc', 'This client doesn’t accept “misc”. Reword it.'],
  ['quantity', 'invalid', undefined, 'This expense code takes a quantity of 1.'],
  ['unitRate', 'above_maximum', '0.1', 'This client pays a unit rate of $0.10 at most.'],
  ['unitRate', 'above_maximum', undefined, 'That cost is too large.'],
  ['unitRate', 'not_allowed', undefined, 'Convert this to USD, your firm’s currency.'],
  ['receiptIds', 'required', '25', 'This client needs a receipt for expenses over $25.00.'],
  ['udf.site', 'required', undefined, 'Fill in Work location.'],
  ['entry', 'invalid', undefined, 'Check this entry and try again.'],
])('explains %s: %s (%s)', (field, reason, detail, expected) => {
  expect(describeViolation({ field, reason, detail }, context)).toBe(expected)
})
