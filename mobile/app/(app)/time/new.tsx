import type { ReactElement } from 'react'
import { NewEntryScreen } from '@/features/editor/editor-screens'

export default function NewTimeRoute(): ReactElement {
  return <NewEntryScreen kind="time" />
}
