import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { HeroCard } from '@/components/ui/hero-card'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useIsReadOnly } from '@/features/account/account-hooks'
import { joinLabels } from '@/features/codes/code-labels'
import type { LocalTimer } from '@/features/sync/timer-store'
import { formatElapsedTime, WIDE_CLOCK_SECONDS } from './elapsed-time'
import { useTimerActions } from './use-timer-actions'
import { useTimerReading } from './use-timer-reading'
import { useTimerSummary } from './use-timer-summary'

export function RunningTimerCard({ timer }: { timer: LocalTimer }): ReactElement {
  const { t } = useTranslation('timers')
  const { pauseTimer, stopTimer } = useTimerActions()
  const isReadOnly = useIsReadOnly()
  const { name, codeDetail, nonBillableLabel, destination } = useTimerSummary(timer)
  const status = joinLabels([nonBillableLabel, destination])
  const detail = codeDetail || timer.note || (isReadOnly ? undefined : t('chooseMatter'))

  function openTimer(): void {
    router.navigate(`/timer/${timer.id}`)
  }

  return (
    <HeroCard>
      <Pressable
        role="button"
        aria-label={joinLabels([t('openRunning', { name }), status])}
        accessibilityHint={detail}
        onPress={openTimer}
        className="-mx-4 -mt-4 px-4 pb-1 pt-3.5 active:opacity-70"
      >
        <Text weight="semibold" color="hero-foreground" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" color="hero-muted" numberOfLines={2}>
          {detail}
        </Text>
        {status ? (
          <Text variant="small" weight="semibold" color="hero-muted">
            {status}
          </Text>
        ) : null}
      </Pressable>
      <View className="flex-row items-center gap-2.5">
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={openTimer}
          className="min-h-12 flex-1 justify-center active:opacity-70"
        >
          <CardClock timer={timer} />
        </Pressable>
        <IconButton
          icon="pause"
          variant="hero"
          label={t('pauseTimer')}
          onPress={() => pauseTimer(timer.id)}
        />
        {!isReadOnly && (
          <IconButton
            icon="stop"
            variant="hero-solid"
            label={t('stopTimer')}
            onPress={() => stopTimer(timer.id)}
          />
        )}
      </View>
    </HeroCard>
  )
}

function CardClock({ timer }: { timer: LocalTimer }): ReactElement {
  const { elapsedSeconds, roundedHoursLabel } = useTimerReading(timer)

  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2">
      <Text
        role="timer"
        variant={elapsedSeconds < WIDE_CLOCK_SECONDS ? 'display' : 'title'}
        color="hero-foreground"
      >
        {formatElapsedTime(elapsedSeconds)}
      </Text>
      <Text variant="small" color="hero-muted">
        {roundedHoursLabel}
      </Text>
    </View>
  )
}
