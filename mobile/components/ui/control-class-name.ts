import { clsx } from 'clsx'

interface ControlState {
  hasError?: boolean
  isFocused?: boolean
  isReadOnly?: boolean
}

// A 1-point border has 1 point of padding, so that content stays still when the border thickens.
function getBorderClassName({ hasError, isFocused, isReadOnly }: ControlState): string {
  if (hasError) return 'border-2 border-destructive'
  if (isReadOnly) return 'border border-border p-px'
  if (isFocused) return 'border-2 border-primary'
  return 'border border-input p-px'
}

/** Returns the classes of the bordered box around every form control. */
export function getControlClassName(state: ControlState): string {
  return clsx(
    'min-h-12 flex-row items-center rounded-control',
    state.isReadOnly ? 'bg-surface' : 'bg-card',
    getBorderClassName(state),
  )
}
