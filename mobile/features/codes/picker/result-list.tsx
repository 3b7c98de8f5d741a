import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getListPosition, ListItem } from '@/components/data/list-item'
import { LoadingState } from '@/components/data/loading-state'
import { RecyclingList } from '@/components/data/recycling-list'
import { SectionLabel } from '@/components/data/section-label'
import { Text } from '@/components/ui/text'
import { useCodes } from '../use-codes'
import { CodeLoadingNotice } from './code-loading-notice'
import { buildResultItems, type ResultItem, type ResultSection } from './result-items'

interface ResultListProps {
  query: string
  sections: readonly ResultSection[]
  hasMore: boolean
  renderRow(id: string): ReactElement | null
  /** Shown only once every code is loaded, since a match could otherwise still arrive. */
  emptyState: ReactElement
}

export function ResultList({
  query,
  sections,
  hasMore,
  renderRow,
  emptyState,
}: ResultListProps): ReactElement {
  const { t } = useTranslation('codes')
  const { isReady, loadFailed } = useCodes()
  const listRef = useRef<FlashListRef<ResultItem>>(null)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query])

  function renderItem({ item }: { item: ResultItem }): ReactElement {
    if (item.type === 'label') return <SectionLabel label={item.label} className="pb-1.5 pt-3" />
    return (
      <ListItem position={getListPosition(item.rowIndex, item.rowCount)}>
        {renderRow(item.id)}
      </ListItem>
    )
  }

  return (
    <>
      {!isReady && <CodeLoadingNotice />}
      <RecyclingList
        ref={listRef}
        data={buildResultItems(sections)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListEmptyComponent={
          <View className="pt-3">{isReady ? emptyState : !loadFailed && <LoadingState />}</View>
        }
        ListFooterComponent={
          hasMore ? (
            <Text variant="small" color="muted" className="pt-3 text-center">
              {t('moreResults')}
            </Text>
          ) : null
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: 16 }}
      />
    </>
  )
}
