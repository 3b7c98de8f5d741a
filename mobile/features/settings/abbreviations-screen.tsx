import type { Abbreviation } from '@tenths/api-client'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { EmptyState } from '@/components/data/empty-state'
import { getListPosition, ListItem } from '@/components/data/list-item'
import { ListRow } from '@/components/data/list-row'
import { RecyclingList } from '@/components/data/recycling-list'
import { Screen } from '@/components/layout/screen'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { SearchField } from '@/components/ui/search-field'
import { SheetPresence } from '@/components/ui/sheet-presence'
import { useIsReadOnly, usePreferences } from '@/features/account/account-hooks'
import { useGoBack } from '@/lib/use-go-back'
import { MAX_ABBREVIATION_COUNT, searchAbbreviations } from './abbreviation-list'
import { AbbreviationSheet, EMPTY_ABBREVIATION } from './abbreviation-sheet'

const MIN_SEARCHABLE_COUNT = 9
const LIST_PADDING = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 }

export function AbbreviationsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  const { abbreviations } = usePreferences()
  const isReadOnly = useIsReadOnly()
  const goBack = useGoBack()
  const [query, setQuery] = useState('')
  const [editedAbbreviation, setEditedAbbreviation] = useState<Abbreviation | null>(null)
  const matches = searchAbbreviations(abbreviations, query)
  const isFull = abbreviations.length >= MAX_ABBREVIATION_COUNT

  const footer = isFull ? (
    <Banner message={t('abbreviations.limitReached', { limit: MAX_ABBREVIATION_COUNT })} />
  ) : (
    <Button
      label={t('abbreviations.add')}
      icon="add"
      isDisabled={isReadOnly}
      onPress={() => setEditedAbbreviation(EMPTY_ABBREVIATION)}
    />
  )

  return (
    <Screen
      title={t('abbreviations.title')}
      subtitle={t('abbreviations.subtitle')}
      onBack={goBack}
      footer={footer}
      isScrollable={false}
    >
      {(abbreviations.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <View className="px-4 pb-2 pt-1">
          <SearchField label={t('abbreviations.search')} value={query} onChangeText={setQuery} />
        </View>
      )}
      <RecyclingList
        data={matches}
        keyExtractor={({ shortcut }) => shortcut}
        contentContainerStyle={LIST_PADDING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          query ? (
            <EmptyState
              icon="search"
              title={t('abbreviations.noMatch')}
              message={t('common:noMatchesHint')}
            />
          ) : (
            <EmptyState
              icon="text-outline"
              title={t('abbreviations.emptyTitle')}
              message={t('abbreviations.emptyMessage')}
            />
          )
        }
        renderItem={({ item, index }) => (
          <ListItem position={getListPosition(index, matches.length)}>
            <ListRow
              title={item.shortcut}
              subtitle={item.expansion}
              value={!isReadOnly && <Icon name="chevron-forward" size={16} color="muted" />}
              onPress={isReadOnly ? undefined : () => setEditedAbbreviation(item)}
            />
          </ListItem>
        )}
      />
      <SheetPresence>
        {editedAbbreviation && (
          <AbbreviationSheet
            original={editedAbbreviation}
            onClose={() => setEditedAbbreviation(null)}
          />
        )}
      </SheetPresence>
    </Screen>
  )
}
