import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import { getEditorHref } from '@/features/editor/entry-routes'

export const DOUBLE_TAP_INTERVAL_MS = 300

/**
 * Returns a function that replaces the Timer screen with a draft's editor, unless the user has left.
 * Release appears at the position of Stop, so the navigation waits until a double tap is over.
 */
export function useOpenDraft(): (entryId: string) => void {
  const [entryId, setEntryId] = useState<string>()

  useEffect(() => {
    if (!entryId) return
    const href = getEditorHref({ kind: 'time', id: entryId })
    const timeoutId = setTimeout(() => router.replace(href), DOUBLE_TAP_INTERVAL_MS)
    return () => clearTimeout(timeoutId)
  }, [entryId])

  return setEntryId
}
