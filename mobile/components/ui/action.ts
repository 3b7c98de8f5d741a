import type { IconName } from './icon'

export interface Action {
  label: string
  onPress(): void
}

export interface RowAction extends Action {
  icon: IconName
  isDestructive?: boolean
}
