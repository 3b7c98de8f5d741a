import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/data/empty-state'
import { ListRow } from '@/components/data/list-row'
import { Chip } from '@/components/ui/chip'
import { Icon } from '@/components/ui/icon'
import { SearchField } from '@/components/ui/search-field'
import { dropUnmatchedStopWord } from '../search/tokenize'
import { useCodes } from '../use-codes'
import { HighlightedText } from './highlighted-text'
import { ResultList } from './result-list'
import { MAX_RECENT_COUNT, useRecentIds } from './use-recent-ids'

interface ClientSearchProps {
  selectedId: string | null
  onSelect(clientId: string | null): void
}

export function ClientSearch({ selectedId, onSelect }: ClientSearchProps): ReactElement {
  const { t } = useTranslation('codes')
  const codes = useCodes()
  const recentIds = useRecentIds('clientId')
  const [query, setQuery] = useState('')

  const searchQuery = dropUnmatchedStopWord(query, () => codes.searchClients(query).ids.length > 0)
  const results = codes.searchClients(searchQuery)
  const recentResults = codes.searchClients(searchQuery, recentIds)

  function renderRow(clientId: string): ReactElement | null {
    const client = codes.getClient(clientId)
    if (!client) return null
    return (
      <ListRow
        title={<HighlightedText text={client.name} query={query} weight="semibold" />}
        subtitle={<HighlightedText text={client.number} query={query} variant="small" />}
        value={clientId === selectedId && <Icon name="checkmark" color="link" />}
        accessibilityLabel={`${client.name}, ${client.number}`}
        isSelected={clientId === selectedId}
        onPress={() => onSelect(clientId)}
      />
    )
  }

  return (
    <>
      <SearchField
        label={t('client.search')}
        placeholder={t('client.placeholder')}
        value={query}
        onChangeText={setQuery}
        autoFocus
      />
      {selectedId !== null && (
        <Chip
          label={t('client.clear')}
          icon="close"
          onPress={() => onSelect(null)}
          className="mt-2 self-start"
        />
      )}
      <ResultList
        query={query}
        sections={[
          { label: t('sections.exact'), ids: results.exactIds },
          { label: t('sections.recent'), ids: recentResults.ids.slice(0, MAX_RECENT_COUNT) },
          { label: t('client.open'), ids: results.ids },
        ]}
        hasMore={results.hasMore}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="search"
            title={t('client.noMatches')}
            message={t('client.noMatchesHint')}
          />
        }
      />
    </>
  )
}
