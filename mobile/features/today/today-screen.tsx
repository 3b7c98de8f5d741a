import type { FlashListRef } from '@shopify/flash-list'
import { useScrollToTop } from 'expo-router'
import { useEffect, useMemo, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getListPosition, ListItem } from '@/components/data/list-item'
import { RecyclingList } from '@/components/data/recycling-list'
import { Screen } from '@/components/layout/screen'
import { useTimers } from '@/features/account/account-hooks'
import { StatusBanners } from '@/features/account/status-banners'
import { useManualSync } from '@/features/account/use-manual-sync'
import { summarizeDay } from '@/features/calendar/timesheet'
import { useTimesheet } from '@/features/calendar/use-timesheet'
import { sortNewestFirst } from '@/features/entries/day-groups'
import { EntryActionsProvider } from '@/features/entries/row/entry-actions-provider'
import { EntryRow } from '@/features/entries/row/entry-row'
import type { LocalEntry } from '@/features/sync/local-entry'
import { PinnedMatters } from '@/features/timers/pinned-matters'
import { TimerList } from '@/features/timers/timer-list'
import { useRunningTimer } from '@/features/timers/use-running-timer'
import { useFormatters } from '@/lib/use-formatters'
import { CaptureButtons } from './capture-buttons'
import { DayEntriesHeading } from './day-entries-heading'
import { DayLimitBanner } from './day-limit-banner'
import { DayTotal } from './day-total'
import { EmptyDay } from './empty-day'
import { NeedsActionBanner } from './needs-action-banner'
import { useTimerRevealId } from './timer-reveal'
import { useSelectedDate } from './use-selected-date'
import { useWeekEntries } from './use-week-entries'
import { WeekStrip } from './week-strip'

export function TodayScreen(): ReactElement {
  const { t } = useTranslation('today')
  const { formatDateWithYear, formatLongDate, formatWeekday } = useFormatters()
  const { date, selectDate } = useSelectedDate()
  const { isSyncing, requestSync } = useManualSync()
  const entries = useWeekEntries(date)
  const timers = useTimers()
  const timesheet = useTimesheet(entries)
  const listRef = useRef<FlashListRef<LocalEntry>>(null)
  useScrollToTop(listRef)

  // Starting a timer from an editor or from Entries returns here, at the previous scroll offset.
  const runningTimerId = useRunningTimer()?.id
  const timerRevealId = useTimerRevealId()
  useEffect(() => {
    if (runningTimerId) listRef.current?.scrollToTop()
  }, [runningTimerId, timerRevealId])

  const day = summarizeDay(date, timesheet)
  const dayEntries = useMemo(
    () => sortNewestFirst(entries.filter((entry) => entry.date === date)),
    [entries, date],
  )
  // Selects the `layout` of `PinnedMatters`. It does not depend on `date`, so that the week strip
  // does not move when one of its days is tapped.
  const isTodayEmpty =
    timers.length === 0 && !entries.some((entry) => entry.date === timesheet.today)

  const listHeader = (
    <View className="gap-3 px-4 pt-1">
      <StatusBanners />
      <NeedsActionBanner />
      <DayLimitBanner selectedDate={date} onSelectDate={selectDate} />
      <TimerList />
      {!isTodayEmpty && <PinnedMatters layout="chips" />}
      <CaptureButtons date={date} />
      <WeekStrip selectedDate={date} timesheet={timesheet} onSelectDate={selectDate} />
      {/* The key closes the release summary when the date changes. */}
      <DayEntriesHeading key={date} entries={dayEntries} />
      {dayEntries.length === 0 && <EmptyDay day={day} />}
    </View>
  )

  return (
    <Screen
      title={day.isToday ? t('title') : formatWeekday(date, 'long')}
      subtitle={day.isToday ? formatLongDate(date) : formatDateWithYear(date)}
      headerAction={<DayTotal day={day} />}
      hasTabBar
      isScrollable={false}
    >
      <EntryActionsProvider onTimerStart={() => listRef.current?.scrollToTop()}>
        <RecyclingList
          ref={listRef}
          data={dayEntries}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item, index }) => (
            <View className="px-4">
              <ListItem position={getListPosition(index, dayEntries.length)}>
                <EntryRow entry={item} />
              </ListItem>
            </View>
          )}
          ListHeaderComponent={listHeader}
          ListFooterComponent={
            <View className="px-4 pb-4 pt-3">
              {isTodayEmpty && <PinnedMatters layout="list" />}
            </View>
          }
          refreshing={isSyncing}
          onRefresh={requestSync}
        />
      </EntryActionsProvider>
    </Screen>
  )
}
