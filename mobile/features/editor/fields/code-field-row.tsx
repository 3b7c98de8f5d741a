import type { ReactElement, ReactNode } from 'react'
import { FieldRow } from '@/components/ui/field-row'
import { TWO_COLUMN_MIN_WIDTH } from '@/lib/use-is-compact'

const AVERAGE_CHARACTER_POINTS = 6.2
// Half of the row's margins and gap, plus a picker's border, padding and icon.
const COLUMN_INSET_POINTS = 70

interface CodeFieldRowProps {
  selectedCodes: readonly ({ label: string } | undefined)[]
  children: ReactNode
}

/** Two fields side by side, or stacked if the name of a selected code needs more than half a row. */
export function CodeFieldRow({ selectedCodes, children }: CodeFieldRowProps): ReactElement {
  const maxLabelLength = Math.max(...selectedCodes.map((code) => code?.label.length ?? 0))
  const columnWidth = maxLabelLength * AVERAGE_CHARACTER_POINTS + COLUMN_INSET_POINTS
  return <FieldRow minWidth={Math.max(2 * columnWidth, TWO_COLUMN_MIN_WIDTH)}>{children}</FieldRow>
}
