import type { EntryInput } from '@tenths/api-client'
import { useState } from 'react'
import { hasSameContent } from '@/features/sync/entry-record'

/** Returns a number that increases when the content of `entry` changes, but not when it only syncs. */
export function useContentRevision(entry: EntryInput | undefined): number {
  const [previous, setPrevious] = useState({ entry, revision: 0 })
  if (entry && !(previous.entry && hasSameContent(previous.entry, entry))) {
    setPrevious({ entry, revision: previous.revision + 1 })
  }
  return previous.revision
}
