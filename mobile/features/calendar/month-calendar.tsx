import { useState, type ReactElement } from 'react'
import { RefreshControl, View } from 'react-native'
import { FormScrollView } from '@/components/layout/form-scroll-view'
import { SheetPresence } from '@/components/ui/sheet-presence'
import { StatusBanners } from '@/features/account/status-banners'
import { useManualSync } from '@/features/account/use-manual-sync'
import { ArchivePlaceholder } from '@/features/entries/archive/archive-status'
import { useToday } from '@/lib/use-today'
import { getMonthRange, type WorkDate } from '@/lib/work-date'
import { AnnualTarget } from './annual-target'
import { DaySheet } from './day-sheet'
import { MissingTime } from './missing-time'
import { MonthGrid } from './month-grid'
import { MonthHero } from './month-hero'
import { MonthStepper } from './month-stepper'
import { summarizeDay, summarizePeriod } from './timesheet'
import { useMonthTimesheet } from './use-month-timesheet'

export function MonthCalendar(): ReactElement {
  const today = useToday()
  const { isSyncing, requestSync } = useManualSync()
  // Null follows the current month. Any other month stays selected when a new one begins.
  const [monthStartDate, setMonthStartDate] = useState<WorkDate | null>(null)
  const [openDate, setOpenDate] = useState<WorkDate | null>(null)

  const month = getMonthRange(openDate ?? monthStartDate ?? today)
  const { timesheet, archiveRequest } = useMonthTimesheet(month)
  const summary = summarizePeriod(month, timesheet)

  return (
    <>
      <FormScrollView
        refreshControl={<RefreshControl refreshing={isSyncing} onRefresh={requestSync} />}
      >
        <StatusBanners />
        <MonthHero month={month} today={today} summary={archiveRequest ? null : summary} />
        <View className="-mt-2.5">
          <MonthStepper month={month} today={today} onChange={setMonthStartDate} />
          {archiveRequest ? (
            <ArchivePlaceholder {...archiveRequest} />
          ) : (
            <MonthGrid month={month} timesheet={timesheet} onPressDate={setOpenDate} />
          )}
        </View>
        {!archiveRequest && <MissingTime days={summary.days} onPressDate={setOpenDate} />}
        <AnnualTarget timesheet={timesheet} />
      </FormScrollView>
      <SheetPresence>
        {openDate && (
          <DaySheet day={summarizeDay(openDate, timesheet)} onClose={() => setOpenDate(null)} />
        )}
      </SheetPresence>
    </>
  )
}
