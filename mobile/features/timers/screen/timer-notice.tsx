import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { getEditorHref } from '@/features/editor/entry-routes'
import { formatHours } from '@/features/rules/hours'
import type { LocalTimer } from '@/features/sync/timer-store'
import { useFormatters } from '@/lib/use-formatters'
import { useToday } from '@/lib/use-today'
import { isFromAnotherDay } from '../timer-transitions'
import { useContinuedDraft } from '../use-continued-draft'

interface TimerNoticeProps {
  timer: LocalTimer
  isReadOnly: boolean
}

/** Says what Stop does whenever that is not a new draft dated today. */
export function TimerNotice({ timer, isReadOnly }: TimerNoticeProps): ReactElement {
  const { t } = useTranslation('timers')
  const { formatLongDate } = useFormatters()
  const today = useToday()
  const draft = useContinuedDraft(timer)

  if (isReadOnly) {
    return <Banner tone="warning" icon="lock-closed-outline" message={t('notice.readOnly')} />
  }
  if (draft) {
    const values = {
      hours: formatHours(draft.durationMinutes ?? 0),
      date: formatLongDate(draft.date),
    }
    return (
      <Banner
        icon="add-circle-outline"
        message={t('notice.continuing', values)}
        action={{
          label: t('notice.openDraft'),
          onPress: () => router.navigate(getEditorHref(draft)),
        }}
      />
    )
  }
  return (
    <>
      {timer.continuedEntryId !== null && (
        <Banner icon="information-circle-outline" message={t('notice.draftUnavailable')} />
      )}
      {isFromAnotherDay(timer, today) && (
        <Banner
          icon="calendar-outline"
          message={t('notice.dated', { date: formatLongDate(timer.date) })}
        />
      )}
    </>
  )
}
