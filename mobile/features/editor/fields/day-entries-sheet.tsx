import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListGroup } from '@/components/data/list-group'
import { Sheet } from '@/components/ui/sheet'
import { EntryRowContent } from '@/features/entries/row/entry-row-content'
import type { LocalEntry } from '@/features/sync/local-entry'
import { useFormatters } from '@/lib/use-formatters'
import type { WorkDate } from '@/lib/work-date'
import { useOpenEntry } from '../use-open-entry'

interface DayEntriesSheetProps {
  isOpen: boolean
  onClose: () => void
  date: WorkDate
  entries: readonly LocalEntry[]
}

/** Lists the other entries of a date over the limit. */
export function DayEntriesSheet({
  isOpen,
  onClose,
  date,
  entries,
}: DayEntriesSheetProps): ReactElement {
  const { t } = useTranslation('editor')
  const { formatLongDate } = useFormatters()
  const openEntry = useOpenEntry()

  function selectEntry(entry: LocalEntry): void {
    onClose()
    openEntry(entry)
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={formatLongDate(date)}
      description={t('hours.dayEntries')}
    >
      <ListGroup>
        {entries.map((entry) => (
          <EntryRowContent
            key={entry.id}
            role="button"
            entry={entry}
            onPress={() => selectEntry(entry)}
          />
        ))}
      </ListGroup>
    </Sheet>
  )
}
