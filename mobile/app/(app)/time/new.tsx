import type { ReactElement } from 'react'
import { NewEntryScreen } from '@/features/editor/new-entry-screen'

export default function NewTimeRoute(): ReactElement {
  return <NewEntryScreen kind="time" />
}
