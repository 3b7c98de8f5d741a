import type { ReactElement } from 'react'
import { View } from 'react-native'
import { SegmentedRing } from './segmented-ring'

export function BrandMark({ size = 88 }: { size?: number }): ReactElement {
  return (
    <View
      className="items-center justify-center bg-hero"
      style={{ width: size, height: size, borderRadius: size / 4 }}
    >
      <SegmentedRing variant="mark" size={Math.round(size * 0.68)} filledCount={3} />
    </View>
  )
}
