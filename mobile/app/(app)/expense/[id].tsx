import type { ReactElement } from 'react'
import { StoredEntryScreen } from '@/features/editor/editor-screens'

export default function ExpenseRoute(): ReactElement {
  return <StoredEntryScreen kind="expense" />
}
