import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { AccessibilityActionEvent } from 'react-native'
import { SwipeableRow } from '@/components/data/swipeable-row'
import { IconButton } from '@/components/ui/icon-button'
import { useIsReadOnly } from '@/features/account/account-hooks'
import { getEntryHref } from '@/features/editor/entry-routes'
import type { LocalEntry } from '@/features/sync/local-entry'
import { listActionNames, splitSwipeActions } from './action-names'
import { useEntryActions } from './entry-actions-context'
import { EntryRowContent } from './entry-row-content'
import { useEntryDisplay } from './use-entry-display'

interface EntryRowProps {
  entry: LocalEntry
  /** Called on a long press, which otherwise opens the menu. */
  onSelect?(): void
}

/** Opens its entry, and offers the same actions by swipe, by menu and to a screen reader. */
export function EntryRow({ entry, onSelect }: EntryRowProps): ReactElement {
  const { t } = useTranslation('entries')
  const { createAction, openMenu } = useEntryActions()
  const { title, value } = useEntryDisplay(entry)
  const actionNames = useIsReadOnly() ? [] : listActionNames(entry)
  const { leading, trailing } = splitSwipeActions(actionNames)
  const hasActions = actionNames.length > 0

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const name = actionNames.find((candidate) => candidate === nativeEvent.actionName)
    if (name) createAction(name, entry).onPress()
  }

  return (
    <SwipeableRow
      itemId={entry.id}
      leadingActions={leading.map((name) => createAction(name, entry))}
      trailingActions={trailing.map((name) => createAction(name, entry))}
      onLongPress={onSelect}
    >
      <EntryRowContent
        role="button"
        entry={entry}
        hasMenuButton={hasActions}
        accessibilityActions={actionNames.map((name) => ({ name, label: t(`actions.${name}`) }))}
        onAccessibilityAction={runAccessibilityAction}
        onPress={() => router.navigate(getEntryHref(entry))}
        onLongPress={hasActions && !onSelect ? () => openMenu(entry) : undefined}
      />
      {hasActions && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('actions.menu', { title })}
          accessibilityHint={value}
          onPress={() => openMenu(entry)}
          className="absolute bottom-0 right-0"
        />
      )}
    </SwipeableRow>
  )
}
