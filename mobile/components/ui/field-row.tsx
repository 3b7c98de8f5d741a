import { Children, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { TWO_COLUMN_MIN_WIDTH, useIsCompact } from '@/lib/use-is-compact'

/** Gives each field an equal width, or stacks them when large text leaves too little. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useIsCompact(TWO_COLUMN_MIN_WIDTH)

  return (
    <View className={isStacked ? 'gap-3' : 'flex-row gap-2.5'}>
      {Children.map(children, (child) =>
        child ? <View className={isStacked ? 'w-full' : 'flex-1'}>{child}</View> : null,
      )}
    </View>
  )
}
