import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Screen } from '@/components/layout/screen'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { LinkButton } from '@/components/ui/link-button'
import { SheetPresence } from '@/components/ui/sheet-presence'
import { MonthCalendar } from '@/features/calendar/month-calendar'
import { EntryList } from './entry-list'
import { ReleaseSheet } from './release/release-sheet'
import { useEntrySelection } from './use-entry-selection'
import { useHiddenTabBar } from './use-hidden-tab-bar'

const VIEW_NAMES = ['list', 'calendar'] as const

type ViewName = (typeof VIEW_NAMES)[number]

export function EntriesScreen(): ReactElement {
  const { t } = useTranslation(['entries', 'common'])
  const params = useLocalSearchParams<{ view?: string; listKey?: string }>()
  const selection = useEntrySelection()
  const [releaseIds, setReleaseIds] = useState<string[] | null>(null)
  const { isSelecting, selectedIds, endSelection } = selection
  const viewName = params.view === 'calendar' ? 'calendar' : 'list'

  useHiddenTabBar(isSelecting)

  return (
    <Screen
      title={isSelecting ? t('selection.title', { count: selectedIds.size }) : t('title')}
      headerAction={
        isSelecting ? (
          <LinkButton label={t('common:cancel')} onPress={endSelection} />
        ) : (
          <ViewSwitch selectedName={viewName} />
        )
      }
      footer={
        isSelecting && (
          <Button
            label={t('selection.release')}
            isDisabled={selectedIds.size === 0}
            onPress={() => setReleaseIds([...selectedIds])}
          />
        )
      }
      hasTabBar={!isSelecting}
      isScrollable={false}
    >
      {viewName === 'calendar' ? (
        <MonthCalendar />
      ) : (
        <EntryList key={params.listKey} selection={selection} />
      )}
      <SheetPresence>
        {releaseIds && (
          <ReleaseSheet
            entryIds={releaseIds}
            onClose={() => setReleaseIds(null)}
            onReleased={endSelection}
          />
        )}
      </SheetPresence>
    </Screen>
  )
}

function ViewSwitch({ selectedName }: { selectedName: ViewName }): ReactElement {
  const { t } = useTranslation('entries')

  return (
    <View className="flex-row gap-2">
      {VIEW_NAMES.map((name) => (
        <Chip
          key={name}
          label={t(`view.${name}`)}
          isSelected={name === selectedName}
          onPress={() => router.setParams({ view: name })}
        />
      ))}
    </View>
  )
}
