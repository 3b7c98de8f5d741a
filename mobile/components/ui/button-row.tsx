import { Children, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'

/** Buttons share the row equally while their labels allow it, and wrap when they do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (child) =>
        child ? (
          <View className="max-w-full grow">
            {/* A shared minimum gives short labels the same flex basis. */}
            <View className="min-w-[108px]">{child}</View>
          </View>
        ) : null,
      )}
    </View>
  )
}
