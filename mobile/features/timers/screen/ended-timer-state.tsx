import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/data/empty-state'
import { useEntries } from '@/features/account/account-hooks'
import { getEditorHref } from '@/features/editor/entry-routes'
import { listTimerIds } from '@/features/sync/entry-timers'

export function EndedTimerState({ timerId }: { timerId: string }): ReactElement {
  const { t } = useTranslation('timers')
  const entryId = useEntries().find((entry) => listTimerIds(entry).includes(timerId))?.id

  return (
    <EmptyState
      icon="stopwatch-outline"
      title={t('stopped.title')}
      message={t(entryId ? 'stopped.messageWithEntry' : 'stopped.message')}
      action={
        entryId
          ? {
              label: t('stopped.openEntry'),
              onPress: () => router.replace(getEditorHref({ kind: 'time', id: entryId })),
            }
          : { label: t('stopped.goToToday'), onPress: () => router.dismissTo('/') }
      }
    />
  )
}
