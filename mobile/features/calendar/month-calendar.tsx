import { useMemo, useState, type ReactElement } from 'react'
import { RefreshControl, View } from 'react-native'
import { FormScrollView } from '@/components/layout/form-scroll-view'
import { useEntries } from '@/features/account/account-hooks'
import { StatusBanners } from '@/features/account/status-banners'
import { ArchivePlaceholder } from '@/features/entries/archive/archive-status'
import { mergeArchivedEntries } from '@/features/entries/archive/archived-entries'
import { useEntriesInRange } from '@/features/entries/archive/use-entries-in-range'
import { usePullToRefresh } from '@/features/entries/use-pull-to-refresh'
import { useToday } from '@/lib/use-today'
import { addMonthsToWorkDate, getMonthRange, type WorkDate } from '@/lib/work-date'
import { AnnualTarget } from './annual-target'
import { DaySheet } from './day-sheet'
import { MissingTime } from './missing-time'
import { MonthGrid } from './month-grid'
import { MonthHero } from './month-hero'
import { MonthStepper } from './month-stepper'
import { summarizeDay, summarizePeriod } from './timesheet'
import { useTimesheet } from './use-timesheet'

export function MonthCalendar(): ReactElement {
  const today = useToday()
  const { isRefreshing, refreshEntries } = usePullToRefresh()
  const [monthOffset, setMonthOffset] = useState(0)
  const [openDate, setOpenDate] = useState<WorkDate | null>(null)

  const month = getMonthRange(addMonthsToWorkDate(today, monthOffset))
  const storedEntries = useEntries()
  const { entries: monthEntries, archiveRequest } = useEntriesInRange(month)
  // The timesheet's start date depends on entries outside the month.
  const timesheet = useTimesheet(
    useMemo(() => mergeArchivedEntries(storedEntries, monthEntries), [storedEntries, monthEntries]),
  )
  const summary = summarizePeriod(month, timesheet)

  return (
    <>
      <FormScrollView
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshEntries} />}
      >
        <StatusBanners />
        <MonthHero month={month} today={today} summary={archiveRequest ? null : summary} />
        <View className="-mt-2.5">
          <MonthStepper month={month} monthOffset={monthOffset} onChange={setMonthOffset} />
          {archiveRequest ? (
            <ArchivePlaceholder {...archiveRequest} />
          ) : (
            <MonthGrid month={month} timesheet={timesheet} onPressDate={setOpenDate} />
          )}
        </View>
        {!archiveRequest && <MissingTime days={summary.days} onPressDate={setOpenDate} />}
        <AnnualTarget timesheet={timesheet} />
      </FormScrollView>
      {openDate && (
        <DaySheet day={summarizeDay(openDate, timesheet)} onClose={() => setOpenDate(null)} />
      )}
    </>
  )
}
