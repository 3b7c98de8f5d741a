import { Children, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { TWO_COLUMN_MIN_WIDTH, useIsCompact } from '@/lib/use-is-compact'

interface FieldRowProps {
  /** The window width that the fields need to sit side by side, at the default text size. */
  minWidth?: number
  children: ReactNode
}

/** Gives each field an equal width, or stacks them when large text leaves too little. */
export function FieldRow({
  minWidth = TWO_COLUMN_MIN_WIDTH,
  children,
}: FieldRowProps): ReactElement {
  const isStacked = useIsCompact(minWidth)

  return (
    <View className={isStacked ? 'gap-3' : 'flex-row gap-2'}>
      {Children.map(children, (child) =>
        child ? <View className={isStacked ? 'w-full' : 'flex-1'}>{child}</View> : null,
      )}
    </View>
  )
}
