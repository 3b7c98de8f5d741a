import type { ReactElement } from 'react'
import { StoredEntryScreen } from '@/features/editor/stored-entry-screen'

export default function TimeRoute(): ReactElement {
  return <StoredEntryScreen kind="time" />
}
