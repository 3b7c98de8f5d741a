import { minutesToSeconds } from 'date-fns/minutesToSeconds'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Chip } from '@/components/ui/chip'
import { HeroCard } from '@/components/ui/hero-card'
import { IconButton } from '@/components/ui/icon-button'
import { SegmentedRing } from '@/components/ui/segmented-ring'
import { SheetPresence } from '@/components/ui/sheet-presence'
import { Text } from '@/components/ui/text'
import { useFirmSettings } from '@/features/account/account-hooks'
import { useCodes } from '@/features/codes/use-codes'
import { getRoundingMinutes } from '@/features/rules/hours'
import type { LocalTimer } from '@/features/sync/timer-store'
import { useServices } from '@/services/services-context'
import { countTenthsInHour, formatElapsedTime, WIDE_CLOCK_SECONDS } from '../elapsed-time'
import { hasStarted } from '../timer-transitions'
import { useTimerReading } from '../use-timer-reading'
import { useTimerSummary } from '../use-timer-summary'
import { ElapsedTimeSheet } from './elapsed-time-sheet'

/** In a shorter window, the regular dial pushes the Matter field out of view. */
const REGULAR_DIAL_MIN_WINDOW_HEIGHT = 650

const DIAL_SIZES = {
  regular: { ringSize: 224, clockVariant: 'timer', wideClockVariant: 'display' },
  compact: { ringSize: 192, clockVariant: 'display', wideClockVariant: 'title' },
} as const

interface TimerDialProps {
  timer: LocalTimer
  /** The client that Stop bills, whose rounding unit is the step of an adjustment. */
  clientId: string | null
  isReadOnly: boolean
  onAdjust(deltaSeconds: number): void
  onSetElapsedTime(seconds: number): void
}

export function TimerDial({
  timer,
  clientId,
  isReadOnly,
  onAdjust,
  onSetElapsedTime,
}: TimerDialProps): ReactElement {
  const { t } = useTranslation('timers')
  const { haptics } = useServices()
  const roundingMinutes = getRoundingMinutes(useFirmSettings(), useCodes().getClient(clientId))
  const [isEditing, setIsEditing] = useState(false)

  function addMinutes(deltaMinutes: number): void {
    haptics.playSelection()
    onAdjust(minutesToSeconds(deltaMinutes))
  }

  return (
    <HeroCard className="items-center gap-2">
      <View className="py-3">
        <DialClock timer={timer} />
      </View>
      {!isReadOnly && (
        <>
          <View className="flex-row flex-wrap justify-center gap-x-2">
            <Chip
              variant="hero"
              label={t('adjust.subtract', { minutes: roundingMinutes })}
              accessibilityLabel={t('adjust.subtractLabel', { count: roundingMinutes })}
              onPress={() => addMinutes(-roundingMinutes)}
              isDisabled={!hasStarted(timer)}
            />
            <Chip
              variant="hero"
              label={t('adjust.add', { minutes: roundingMinutes })}
              accessibilityLabel={t('adjust.addLabel', { count: roundingMinutes })}
              onPress={() => addMinutes(roundingMinutes)}
            />
          </View>
          <IconButton
            icon="create-outline"
            color="hero-muted"
            label={t('adjust.title')}
            onPress={() => setIsEditing(true)}
            className="absolute right-1.5 top-1.5"
          />
        </>
      )}
      <SheetPresence>
        {isEditing && (
          <ElapsedTimeSheet
            roundingMinutes={roundingMinutes}
            onSave={onSetElapsedTime}
            onClose={() => setIsEditing(false)}
          />
        )}
      </SheetPresence>
    </HeroCard>
  )
}

function DialClock({ timer }: { timer: LocalTimer }): ReactElement {
  const { elapsedSeconds, roundedMinutes, roundedHoursLabel } = useTimerReading(timer)
  const { nonBillableLabel } = useTimerSummary(timer)
  const { height } = useWindowDimensions()
  const { ringSize, clockVariant, wideClockVariant } =
    DIAL_SIZES[height < REGULAR_DIAL_MIN_WINDOW_HEIGHT ? 'compact' : 'regular']

  // The ring does not grow with the system text size, so the text inside it is capped.
  return (
    <SegmentedRing size={ringSize} filledCount={countTenthsInHour(roundedMinutes)}>
      {nonBillableLabel ? (
        <Text variant="small" weight="semibold" color="hero-muted" maxFontSizeMultiplier={1.15}>
          {nonBillableLabel}
        </Text>
      ) : null}
      <Text
        role="timer"
        variant={elapsedSeconds < WIDE_CLOCK_SECONDS ? clockVariant : wideClockVariant}
        color="hero-foreground"
        maxFontSizeMultiplier={1}
      >
        {formatElapsedTime(elapsedSeconds)}
      </Text>
      <Text color="hero-muted" maxFontSizeMultiplier={1.15}>
        {roundedHoursLabel}
      </Text>
    </SegmentedRing>
  )
}
