import type { CodeLabels, ExpenseEntryInput, TimeEntryInput } from '@tenths/api-client'
import { useTranslation } from 'react-i18next'
import { useFirmSettings } from '@/features/account/account-hooks'
import { formatCode, formatMatterNumber, joinLabels } from '@/features/codes/code-labels'
import { useValueLabels } from '@/features/entries/use-value-labels'
import { calculateAmount } from '@/features/rules/amounts'
import { formatDecimalInput } from '@/features/rules/parse-decimal'
import { getUdfValue } from '@/features/rules/udf-rules'
import { formatElapsedTime } from '@/features/timers/elapsed-time'
import type strings from '@/lib/i18n/en/sync.json'
import { useFormatters } from '@/lib/use-formatters'
import { useServices } from '@/services/services-context'
import type { EntryVersion } from '../local-entry'
import type { VersionField } from './compare-fields'

type FieldKey = keyof typeof strings.field

const ALWAYS_SHOWN_KEYS: FieldKey[] = [
  'hours',
  'amount',
  'date',
  'matter',
  'narrative',
  'description',
]

/** Returns a function that lists every field of a version as display text. */
export function useVersionFields(): (version: EntryVersion) => VersionField[] {
  const { t } = useTranslation('sync')
  const { udfDefs } = useFirmSettings()
  const { formatLongDate } = useFormatters()
  const { formatDuration, formatAmount } = useValueLabels()
  const { decimalSeparator } = useServices().locale

  function createField(key: FieldKey, value: string | null): VersionField {
    return {
      key,
      label: t(`field.${key}`),
      value: value ?? '',
      isAlwaysShown: ALWAYS_SHOWN_KEYS.includes(key),
      isMinor: key === 'unroundedTime',
    }
  }

  function listTimeFields(entry: TimeEntryInput, labels: CodeLabels): VersionField[] {
    const { durationMinutes: minutes, unroundedSeconds: seconds } = entry
    return [
      createField('task', formatCode(labels.taskCode, labels.taskLabel)),
      createField('activity', formatCode(labels.activityCode, labels.activityLabel)),
      createField('hours', minutes === null ? null : formatDuration(minutes)),
      createField('unroundedTime', seconds === null ? null : formatElapsedTime(seconds)),
      createField('billable', t(entry.billable ? 'version.yes' : 'version.no')),
      createField('narrative', entry.narrative),
    ]
  }

  function listExpenseFields(entry: ExpenseEntryInput, labels: CodeLabels): VersionField[] {
    const amount = calculateAmount(entry.quantity, entry.unitRate)
    return [
      createField('expenseCode', formatCode(labels.expenseCode, labels.expenseLabel)),
      createField('quantity', formatDecimalInput(entry.quantity, decimalSeparator)),
      createField('unitRate', entry.unitRate && formatAmount(entry.unitRate)),
      createField('amount', amount && formatAmount(amount)),
      {
        ...createField('receipts', String(entry.receiptIds.length)),
        comparisonKey: entry.receiptIds.join(),
      },
      createField('description', entry.description),
    ]
  }

  return (version) => {
    const { labels, udf } = version
    const client = joinLabels([labels.clientName, formatMatterNumber(labels)])
    return [
      createField('matter', [labels.matterName, client].filter(Boolean).join('\n')),
      createField('date', formatLongDate(version.date)),
      ...(version.kind === 'time'
        ? listTimeFields(version, labels)
        : listExpenseFields(version, labels)),
      ...udfDefs.map(({ key, label }) => ({
        key: `udf.${key}`,
        label,
        value: getUdfValue(udf, key),
      })),
    ]
  }
}
