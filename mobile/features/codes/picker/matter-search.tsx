import type { PinnedMatter } from '@tenths/api-client'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/data/empty-state'
import { Chip } from '@/components/ui/chip'
import { SearchField } from '@/components/ui/search-field'
import { buildCodeLabels } from '../code-labels'
import { dropUnmatchedStopWord } from '../search/tokenize'
import { useCodes } from '../use-codes'
import { usePinnedMatters } from '../use-pinned-matters'
import { MatterRow } from './matter-row'
import { ResultList } from './result-list'
import { MAX_RECENT_COUNT, useRecentIds } from './use-recent-ids'

interface MatterSearchProps {
  initialClientId: string | null
  selectedId: string | null
  onSelect(matterId: string): void
  onStartTimer(matter: PinnedMatter): void
}

export function MatterSearch({
  initialClientId,
  selectedId,
  onSelect,
  onStartTimer,
}: MatterSearchProps): ReactElement {
  const { t } = useTranslation('codes')
  const codes = useCodes()
  const recentIds = useRecentIds('matterId')
  const { pinnedMatters, togglePinnedMatter } = usePinnedMatters()
  const pinnedIds = pinnedMatters.map((pin) => pin.matterId)
  // The sections use the pins at mount, so that a row does not move when its star is tapped.
  const [initialPinnedIds] = useState(pinnedIds)
  const [query, setQuery] = useState('')
  const [clientId, setClientId] = useState(initialClientId)

  const client = codes.getClient(clientId)
  const searchQuery = dropUnmatchedStopWord(
    query,
    () => codes.searchMatters(query, { clientId }).ids.length > 0,
  )
  const results = codes.searchMatters(searchQuery, { clientId })
  const recentResults = codes.searchMatters(searchQuery, { clientId, matterIds: recentIds })
  const pinnedResults = codes.searchMatters(searchQuery, { clientId, matterIds: initialPinnedIds })

  function renderRow(matterId: string): ReactElement | null {
    const matter = codes.getMatter(matterId)
    if (!matter) return null
    const ids = { clientId: matter.clientId, matterId }
    return (
      <MatterRow
        matter={{ ...ids, labels: buildCodeLabels(ids, codes) }}
        query={query}
        isSelected={matterId === selectedId}
        isPinned={pinnedIds.includes(matterId)}
        onSelect={onSelect}
        onTogglePin={togglePinnedMatter}
        onStartTimer={onStartTimer}
      />
    )
  }

  return (
    <>
      <SearchField
        label={t('matter.search')}
        placeholder={t('matter.placeholder')}
        value={query}
        onChangeText={setQuery}
        autoFocus
      />
      {client && (
        <Chip
          label={client.name}
          accessibilityLabel={t('matter.removeClientFilter', { name: client.name })}
          variant="tint"
          trailingIcon="close"
          onPress={() => setClientId(null)}
          className="mt-2 self-start"
        />
      )}
      <ResultList
        query={query}
        sections={[
          {
            label: t('sections.exact'),
            ids: [...recentResults.exactIds, ...pinnedResults.exactIds, ...results.exactIds],
          },
          { label: t('sections.recent'), ids: recentResults.ids.slice(0, MAX_RECENT_COUNT) },
          { label: t('sections.pinned'), ids: pinnedResults.ids },
          { label: t('matter.open'), ids: results.ids },
        ]}
        hasMore={results.hasMore}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="search"
            title={t('matter.noMatches')}
            message={t(clientId ? 'matter.noMatchesForClientHint' : 'matter.noMatchesHint')}
            action={
              clientId
                ? { label: t('matter.searchAllClients'), onPress: () => setClientId(null) }
                : undefined
            }
          />
        }
      />
    </>
  )
}
