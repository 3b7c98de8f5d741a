import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

/** Seven columns cannot wrap. Each day's screen and sheet repeat its figures at full text size. */
export const DAY_MAX_FONT_SCALE = 1.2

/** On a narrow screen the row extends into the page padding, so that each day is 44 points wide. */
export function WeekRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View testID="week-row" className="-mx-0.5 flex-row max-[359px]:-mx-2.5">
      {children}
    </View>
  )
}
