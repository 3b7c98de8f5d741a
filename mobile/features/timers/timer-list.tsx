import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ListGroup } from '@/components/data/list-group'
import { RowFrame } from '@/components/data/row-frame'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useTimers } from '@/features/account/account-hooks'
import { PausedTimerRow } from './paused-timer-row'
import { RunningTimerCard } from './running-timer-card'
import { sortTimers } from './timer-order'

/** Includes the row that expands the list. It keeps Today's buttons on the first screen. */
const MAX_COLLAPSED_ROW_COUNT = 3

export function TimerList(): ReactElement | null {
  const { t } = useTranslation('timers')
  const timers = sortTimers(useTimers())
  const [isExpanded, setIsExpanded] = useState(false)
  if (timers.length === 0) return null

  const runningTimers = timers.filter((timer) => timer.state === 'running')
  const pausedTimers = timers.filter((timer) => timer.state === 'paused')
  const isCollapsible = pausedTimers.length > MAX_COLLAPSED_ROW_COUNT
  const visibleTimers =
    isCollapsible && !isExpanded ? pausedTimers.slice(0, MAX_COLLAPSED_ROW_COUNT - 1) : pausedTimers

  return (
    <View className="gap-2">
      {runningTimers.map((timer) => (
        <RunningTimerCard key={timer.id} timer={timer} />
      ))}
      {pausedTimers.length > 0 && (
        <ListGroup>
          {visibleTimers.map((timer) => (
            <PausedTimerRow key={timer.id} timer={timer} />
          ))}
          {isCollapsible && (
            <RowFrame onPress={() => setIsExpanded(!isExpanded)}>
              <Text weight="semibold" color="link" className="flex-1">
                {isExpanded
                  ? t('list.showFewer')
                  : t('list.showMore', { hiddenCount: pausedTimers.length - visibleTimers.length })}
              </Text>
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="link" />
            </RowFrame>
          )}
        </ListGroup>
      )}
    </View>
  )
}
