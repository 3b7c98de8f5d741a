import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/ui/chip'
import { ChipRow } from '@/components/ui/chip-row'
import { OptionSheet } from '@/components/ui/option-sheet'
import { SheetPresence } from '@/components/ui/sheet-presence'
import { useToday } from '@/lib/use-today'
import { getMonthRange } from '@/lib/work-date'
import { RANGE_PRESETS } from '../date-ranges'
import { useDateLabels } from '../use-date-labels'
import { CustomRangeSheet } from './custom-range-sheet'
import { STATUS_FILTERS, type StatusCounts, type StatusFilter } from './status-filter'
import type { EntryFilter } from './use-entry-filter'

const RANGE_OPTIONS = [...RANGE_PRESETS, 'custom'] as const

interface FilterChipsProps {
  filter: EntryFilter
  statusCounts: Partial<StatusCounts>
}

export function FilterChips({ filter, statusCounts }: FilterChipsProps): ReactElement {
  const { t } = useTranslation(['entries', 'common'])
  const { formatRange } = useDateLabels()
  const today = useToday()
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom' | null>(null)

  const rangeOption = typeof filter.rangeSelection === 'string' ? filter.rangeSelection : 'custom'
  const rangeLabel =
    rangeOption === 'custom' ? formatRange(filter.range) : t(`range.${rangeOption}`)
  const showsQueued = Boolean(statusCounts.queued) || filter.status === 'queued'

  function getStatusLabel(status: StatusFilter): string {
    if (status === 'all') return t('filter.all')
    const name = t(`common:status.${status}`)
    const entryCount = statusCounts[status]
    return entryCount ? t('filter.statusWithCount', { name, entryCount }) : name
  }

  function selectRangeOption(value: string): void {
    const preset = RANGE_PRESETS.find((candidate) => candidate === value)
    if (preset) filter.setRange(preset)
    else setOpenSheet('custom')
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon="calendar-outline"
          label={rangeLabel}
          hasMaxWidth={false}
          accessibilityLabel={t('range.chipLabel', { range: rangeLabel })}
          onPress={() => setOpenSheet('presets')}
        />
        {STATUS_FILTERS.filter((status) => status !== 'queued' || showsQueued).map((status) => (
          <Chip
            key={status}
            label={getStatusLabel(status)}
            isSelected={status === filter.status}
            onPress={() => filter.setStatus(status)}
          />
        ))}
      </ChipRow>
      <OptionSheet
        isOpen={openSheet === 'presets'}
        title={t('range.title')}
        options={RANGE_OPTIONS.map((value) => ({ value, label: t(`range.${value}`) }))}
        selectedValue={rangeOption}
        onSelect={selectRangeOption}
        onClose={() => setOpenSheet(null)}
      />
      <SheetPresence>
        {openSheet === 'custom' && (
          <CustomRangeSheet
            initialRange={rangeOption === 'allDates' ? getMonthRange(today) : filter.range}
            onSelect={filter.setRange}
            onClose={() => setOpenSheet(null)}
          />
        )}
      </SheetPresence>
    </>
  )
}
