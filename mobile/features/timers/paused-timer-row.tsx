import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { RowFrame } from '@/components/data/row-frame'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useIsReadOnly } from '@/features/account/account-hooks'
import { joinLabels } from '@/features/codes/code-labels'
import type { LocalTimer } from '@/features/sync/timer-store'
import { useIsCompact } from '@/lib/use-is-compact'
import { formatElapsedTime } from './elapsed-time'
import { hasStarted } from './timer-transitions'
import { useTimerActions } from './use-timer-actions'
import { useTimerSummary } from './use-timer-summary'

export function PausedTimerRow({ timer }: { timer: LocalTimer }): ReactElement {
  const { t } = useTranslation('timers')
  const { resumeTimer } = useTimerActions()
  const isReadOnly = useIsReadOnly()
  const isCompact = useIsCompact()
  const { name, clientName, nonBillableLabel, destination } = useTimerSummary(timer)
  const elapsedTime = formatElapsedTime(timer.accumulatedSeconds)
  const isStarted = hasStarted(timer)
  const status = t(isStarted ? 'status.paused' : 'status.notStarted')
  const details = [nonBillableLabel, destination, clientName, timer.note.trim()]

  return (
    <RowFrame
      accessibilityLabel={joinLabels([
        isStarted ? t('openPaused', { name, elapsedTime }) : t('openNotStarted', { name }),
        ...details,
      ])}
      onPress={() => router.navigate(`/timer/${timer.id}`)}
      trailing={
        !isReadOnly && (
          <IconButton
            icon="play"
            variant="tint"
            label={t(isStarted ? 'resumeNamed' : 'startNamed', { name })}
            onPress={() => resumeTimer(timer.id)}
          />
        )
      }
    >
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" color="muted" numberOfLines={isCompact ? 4 : 2}>
          {joinLabels([isCompact ? elapsedTime : undefined, status, ...details])}
        </Text>
      </View>
      {!isCompact && (
        <Text weight="semibold" color="muted">
          {elapsedTime}
        </Text>
      )}
    </RowFrame>
  )
}
