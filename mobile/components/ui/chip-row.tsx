import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

/** Scrolls horizontally and extends through the page padding to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="-mx-4 -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  )
}
