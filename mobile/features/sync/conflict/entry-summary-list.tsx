import type { ReactElement } from 'react'
import { ListGroup } from '@/components/data/list-group'
import { ListRow } from '@/components/data/list-row'
import { useEntryDisplay } from '@/features/entries/row/use-entry-display'
import type { LocalEntry } from '../local-entry'

export function EntrySummaryList({ entries }: { entries: readonly LocalEntry[] }): ReactElement {
  return (
    <ListGroup>
      {entries.map((entry) => (
        <EntrySummaryRow key={entry.id} entry={entry} />
      ))}
    </ListGroup>
  )
}

function EntrySummaryRow({ entry }: { entry: LocalEntry }): ReactElement {
  const { title, text, value } = useEntryDisplay(entry)
  return <ListRow title={title} subtitle={text} value={value} />
}
