import { useTranslation } from 'react-i18next'
import type { BadgeStatus } from '@/components/ui/status-badge'
import { formatCode, joinLabels } from '@/features/codes/code-labels'
import { calculateAmount } from '@/features/rules/amounts'
import { getDisplayStatus } from '@/features/rules/entry-state'
import { getEntryText } from '@/features/rules/entry-text'
import { roundTimerSeconds } from '@/features/rules/hours'
import { getUnroundedSeconds } from '@/features/rules/round-entry'
import type { LocalEntry } from '@/features/sync/local-entry'
import { findEntryProblem, type EntryProblem } from '../entry-problems'
import { useRefusalMessage } from '../use-refusal-message'
import { useRequirementContext } from '../use-requirement-context'
import { useValueLabels } from '../use-value-labels'

const PROBLEM_BADGES: Record<EntryProblem, BadgeStatus> = {
  rejected: 'rejected',
  refused: 'draft',
  conflict: 'conflict',
  additionalTime: 'additionalTime',
  incomplete: 'incomplete',
}

export interface EntryDisplay {
  title: string
  /** The hours or the amount; empty if a draft has none. */
  value: string
  /** The narrative or description on one line; empty if there is none. */
  text: string
  /** The client and the task or expense code, after a prefix for non-billable time. */
  codes: string
  /** The reason for a rejection, refusal or conflict. A row shows it instead of `codes`. */
  reason: string | null
  badge: BadgeStatus
}

/** Shows the labels that `entry` carries, so a row never waits for the code lists. */
export function useEntryDisplay(entry: LocalEntry): EntryDisplay {
  const { t } = useTranslation('entries')
  const { formatAmount, formatDuration } = useValueLabels()
  const getRefusalMessage = useRefusalMessage()
  const context = useRequirementContext()
  const problem = findEntryProblem(entry, context)
  const isNonBillable = entry.kind === 'time' && !entry.billable

  function formatValue(): string {
    if (entry.kind === 'time') {
      return entry.durationMinutes === null ? '' : formatDuration(entry.durationMinutes)
    }
    const amount = calculateAmount(entry.quantity, entry.unitRate)
    return amount === null ? '' : formatAmount(amount)
  }

  function formatReason(): string | null {
    if (problem === 'rejected') return entry.rejectReason
    if (problem === 'refused') return getRefusalMessage(entry)
    if (problem === 'conflict') return t('row.conflict')
    if (problem === 'additionalTime' && entry.kind === 'time') {
      const client = context.codes.getClient(entry.clientId)
      const minutes = roundTimerSeconds(getUnroundedSeconds(entry), context.firm, client)
      return t('row.additionalTime', { duration: formatDuration(minutes) })
    }
    return null
  }

  return {
    title: entry.labels.matterName ?? t('row.noMatter'),
    value: formatValue(),
    text: getEntryText(entry).trim().replace(/\s+/g, ' '),
    codes: joinLabels([isNonBillable ? t('totals.nonBillable') : undefined, formatCodes(entry)]),
    reason: formatReason(),
    badge: problem ? PROBLEM_BADGES[problem] : getDisplayStatus(entry),
  }
}

function formatCodes({ kind, labels }: LocalEntry): string {
  return joinLabels([
    labels.clientName,
    kind === 'time'
      ? formatCode(labels.taskCode, labels.taskLabel)
      : formatCode(labels.expenseCode, labels.expenseLabel),
  ])
}
