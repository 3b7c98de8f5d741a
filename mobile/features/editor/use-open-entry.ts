import { router, useNavigation } from 'expo-router'
import type { NavigationProp } from 'expo-router/react-navigation'
import type { LocalEntry } from '@/features/sync/local-entry'
import { useFormSelector } from './editor-context'
import { getEntryHref } from './entry-routes'

type EntryNavigation = NavigationProp<Record<string, { id?: string } | undefined>>

/**
 * Returns a function that opens an entry above the current editor, or returns to the entry's editor
 * if the stack has one. Two editors of one entry would overwrite each other's unsaved form.
 */
export function useOpenEntry(): (entry: LocalEntry) => void {
  const navigation = useNavigation<EntryNavigation>()
  const currentId = useFormSelector((values) => values.id)

  return (entry) => {
    if (entry.id === currentId) return
    const state = navigation.getState()
    // The route's name is compared too, because a timer and its entry have the same `id`.
    const index = state.routes.findIndex(
      ({ name, params }) => name.startsWith(`${entry.kind}/`) && params?.id === entry.id,
    )
    if (index >= 0) {
      navigation.reset({ ...state, index, routes: state.routes.slice(0, index + 1) })
    } else {
      // The route of a new entry has no `id` of its own.
      navigation.setParams({ id: currentId })
      router.push(getEntryHref(entry))
    }
  }
}
