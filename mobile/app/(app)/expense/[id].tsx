import type { ReactElement } from 'react'
import { StoredEntryScreen } from '@/features/editor/stored-entry-screen'

export default function ExpenseRoute(): ReactElement {
  return <StoredEntryScreen kind="expense" />
}
