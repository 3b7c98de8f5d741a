import { TWO_COLUMN_MIN_WIDTH, useIsCompact } from '@/lib/use-is-compact'

/** Returns `dense` only while the two photo buttons share a narrow `FieldRow`. */
export function usePhotoButtonLayout(): 'dense' | 'inline' {
  const isCompact = useIsCompact()
  const isStacked = useIsCompact(TWO_COLUMN_MIN_WIDTH)
  return isCompact && !isStacked ? 'dense' : 'inline'
}
