import type { ReactElement } from 'react'
import { NewEntryScreen } from '@/features/editor/editor-screens'

export default function NewExpenseRoute(): ReactElement {
  return <NewEntryScreen kind="expense" />
}
