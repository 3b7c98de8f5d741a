import { useTranslation } from 'react-i18next'
import { formatMatterNumber, joinLabels } from '@/features/codes/code-labels'
import { useCodes } from '@/features/codes/use-codes'
import { isBillable } from '@/features/rules/billable'
import type { LocalTimer } from '@/features/sync/timer-store'
import { useFormatters } from '@/lib/use-formatters'
import { useToday } from '@/lib/use-today'
import { isFromAnotherDay } from './timer-transitions'
import { useContinuedDraft } from './use-continued-draft'

interface TimerSummary {
  name: string
  clientName: string | undefined
  /** The client and the full matter number. */
  codeDetail: string
  /** Undefined if Stop records billable time. */
  nonBillableLabel: string | undefined
  /** The entry that Stop writes, unless that is a new draft dated today. */
  destination: string | undefined
}

export function useTimerSummary(timer: LocalTimer): TimerSummary {
  const { t } = useTranslation('timers')
  const { formatShortDate } = useFormatters()
  const today = useToday()
  const codes = useCodes()
  const draft = useContinuedDraft(timer)
  // The draft's matter can change while its timer exists, and Stop bills the draft's matter.
  const { labels } = draft ?? timer

  function describeDestination(): string | undefined {
    if (draft) return t('status.continuing')
    if (!isFromAnotherDay(timer, today)) return undefined
    return t('status.dated', { date: formatShortDate(timer.date) })
  }

  return {
    name: labels.matterName ?? t('noMatter'),
    clientName: labels.clientName,
    codeDetail: joinLabels([labels.clientName, formatMatterNumber(labels)]),
    nonBillableLabel: isBillable(draft ?? timer, codes) ? undefined : t('status.nonBillable'),
    destination: describeDestination(),
  }
}
