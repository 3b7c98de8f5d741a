import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { RowAction } from '@/components/ui/action'
import { ActionSheet } from '@/components/ui/action-sheet'
import { useIsReadOnly } from '@/features/account/account-hooks'
import { getNewEntryHref } from '@/features/editor/entry-routes'
import { buildRangeParams } from '@/features/entries/filter/filter-params'
import { useDateLabels } from '@/features/entries/use-date-labels'
import { useUpdatePreferences } from '@/features/settings/use-update-preferences'
import { toggleDayOff } from './days-off'
import type { DaySummary } from './timesheet'
import { useDayDescription } from './use-day-description'
import { useIsDateLocked } from './use-is-date-locked'

interface DaySheetProps {
  day: DaySummary
  onClose(): void
}

export function DaySheet({ day, onClose }: DaySheetProps): ReactElement {
  const { t } = useTranslation('calendar')
  const { formatDay } = useDateLabels()
  const updatePreferences = useUpdatePreferences()
  const isReadOnly = useIsReadOnly()
  // The "today" suffix describes the cell's highlight, which the sheet does not have.
  const description = useDayDescription({ ...day, isToday: false })
  const { date, goalMinutes, isDayOff } = day
  const isDateLocked = useIsDateLocked(date)

  const addTimeAction: RowAction = {
    label: t('addTime'),
    icon: 'add',
    hint: isDateLocked ? t('lockedDateHint') : undefined,
    onPress: () => router.navigate(getNewEntryHref('time', date)),
  }
  const showEntriesAction: RowAction = {
    label: t('showEntries'),
    icon: 'list-outline',
    onPress: () =>
      router.setParams({
        ...buildRangeParams({ from: date, to: date }),
        status: 'all',
        view: 'list',
      }),
  }
  const dayOffAction: RowAction = {
    label: isDayOff ? t('markWorkingDay') : t('markDayOff'),
    icon: isDayOff ? 'briefcase-outline' : 'sunny-outline',
    onPress: () => updatePreferences(({ daysOff }) => ({ daysOff: toggleDayOff(daysOff, date) })),
  }

  function listActions(): RowAction[] {
    if (isReadOnly) return [showEntriesAction]
    if (goalMinutes === 0 && !isDayOff) return [addTimeAction, showEntriesAction]
    return [addTimeAction, showEntriesAction, dayOffAction]
  }

  return (
    <ActionSheet
      isOpen
      title={formatDay(date)}
      description={description}
      actions={listActions()}
      onClose={onClose}
    />
  )
}
