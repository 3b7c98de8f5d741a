import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListGroup } from '@/components/data/list-group'
import { ListRow } from '@/components/data/list-row'
import { Banner } from '@/components/ui/banner'
import { useAccount } from '@/features/account/account-context'
import { useEntries } from '@/features/account/account-hooks'
import { useEntryDisplay } from '@/features/entries/row/use-entry-display'
import type { LocalEntry } from '../local-entry'

/** The drafts split from `entryId`, which are kept or discarded with the phone's version of it. */
export function SplitDraftList({ entryId }: { entryId: string }): ReactElement | null {
  const { t } = useTranslation('sync')
  const draftIds = useAccount().entryStore.listSplitDraftIds(entryId)
  const drafts = useEntries().filter(({ id }) => draftIds.includes(id))
  if (drafts.length === 0) return null

  return (
    <>
      <Banner
        tone="warning"
        icon="git-branch-outline"
        title={t('split.title')}
        message={t('split.message', { count: drafts.length })}
      />
      <ListGroup>
        {drafts.map((draft) => (
          <SplitDraftRow key={draft.id} draft={draft} />
        ))}
      </ListGroup>
    </>
  )
}

function SplitDraftRow({ draft }: { draft: LocalEntry }): ReactElement {
  const { title, text, value } = useEntryDisplay(draft)
  return <ListRow title={title} subtitle={text} value={value} />
}
