import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { BackHandler, Platform } from 'react-native'
import { useIsReadOnly, useOpenEntries } from '@/features/account/account-hooks'
import { isEditableDraft } from '@/features/rules/entry-state'
import { useServices } from '@/services/services-context'

export interface EntrySelection {
  isSelecting: boolean
  selectedIds: ReadonlySet<string>
  /** Enters selection mode with exactly `ids` selected. */
  selectEntries(ids: Iterable<string>): void
  toggleEntry(id: string): void
  endSelection(): void
}

/**
 * A selection persists when the filter changes, and ends when the licence lapses. `selectedIds`
 * omits an entry that stops being an editable draft.
 */
export function useEntrySelection(): EntrySelection {
  const { haptics } = useServices()
  const entries = useOpenEntries()
  const isReadOnly = useIsReadOnly()
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string> | null>(null)

  if (isReadOnly && checkedIds !== null) setCheckedIds(null)

  const isSelecting = checkedIds !== null
  const selectedDrafts = isSelecting
    ? entries.filter((entry) => checkedIds.has(entry.id) && isEditableDraft(entry))
    : []

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return undefined
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setCheckedIds(null)
        return true
      })
      return () => subscription.remove()
    }, [isSelecting]),
  )

  function toggleEntry(id: string): void {
    haptics.playSelection()
    setCheckedIds((currentIds) => {
      const nextIds = new Set(currentIds)
      if (nextIds.has(id)) nextIds.delete(id)
      else nextIds.add(id)
      return nextIds
    })
  }

  return {
    isSelecting,
    selectedIds: new Set(selectedDrafts.map((entry) => entry.id)),
    selectEntries: (ids) => setCheckedIds(new Set(ids)),
    toggleEntry,
    endSelection: () => setCheckedIds(null),
  }
}
