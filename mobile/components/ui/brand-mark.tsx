import type { ReactElement } from 'react'
import { View } from 'react-native'
import { MARK_RING } from './ring-segments'
import { SegmentedRing } from './segmented-ring'

export function BrandMark(): ReactElement {
  return (
    <View className="h-[88px] w-[88px] items-center justify-center rounded-[22px] bg-hero">
      <SegmentedRing variant="mark" size={60} filledCount={MARK_RING.filledCount} />
    </View>
  )
}
