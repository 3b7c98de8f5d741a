import type { ReactElement } from 'react'
import { StoredEntryScreen } from '@/features/editor/editor-screens'

export default function TimeRoute(): ReactElement {
  return <StoredEntryScreen kind="time" />
}
