import type { ReactElement } from 'react'
import { CodeOptionSheet, type CodeOptionSheetProps } from './picker/code-option-sheet'
import { useCodes } from './use-codes'

/** Picks any open task, whatever the matter. */
export function TaskSheet(props: Omit<CodeOptionSheetProps, 'kind' | 'rows'>): ReactElement {
  return <CodeOptionSheet {...props} kind="task" rows={useCodes().tasks} />
}
