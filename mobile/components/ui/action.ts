import type { IconName } from './icon'

export interface Action {
  label: string
  onPress(): void
}

export interface RowAction extends Action {
  icon: IconName
  /** Shown below the label in an action sheet, where the label alone is ambiguous. */
  hint?: string
  isDestructive?: boolean
}
