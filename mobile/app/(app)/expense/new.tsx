import type { ReactElement } from 'react'
import { NewEntryScreen } from '@/features/editor/new-entry-screen'

export default function NewExpenseRoute(): ReactElement {
  return <NewEntryScreen kind="expense" />
}
