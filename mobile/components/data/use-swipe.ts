import { useRecyclingState } from '@shopify/flash-list'
import { useLayoutEffect } from 'react'
import type { ViewStyle } from 'react-native'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { MOTION_DURATION_MS } from '@/lib/theme'

const ACTIVATION_DISTANCE_POINTS = 12
const OPEN_DISTANCE_POINTS = 40
const TIMING = { duration: MOTION_DURATION_MS }

type Side = 'leading' | 'trailing'

interface Swipe {
  /** Set from the first movement of a drag until the row has slid back. */
  revealedSide: Side | null
  rowStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>
  panGesture: PanGesture
  closeRow(): void
}

/**
 * Drags a row horizontally and settles it at `minOffset` (negative), at 0 or at `maxOffset`.
 * The callbacks run on the UI thread, so that a sync on the JS thread cannot stall the drag.
 */
export function useSwipe(itemId: string, minOffset: number, maxOffset: number): Swipe {
  const [revealedSide, setRevealedSide] = useRecyclingState<Side | null>(null, [itemId])
  const offset = useSharedValue(0)
  const startOffset = useSharedValue(0)
  const rowStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: offset.get() }],
  }))

  useLayoutEffect(() => offset.set(0), [itemId, offset])

  function slideToOffset(targetOffset: number): void {
    'worklet'
    offset.set(
      withTiming(targetOffset, TIMING, (isFinished) => {
        if (isFinished && targetOffset === 0) scheduleOnRN(setRevealedSide, null)
      }),
    )
  }

  const panGesture = Gesture.Pan()
    .withTestId('row-swipe')
    .enabled(minOffset < maxOffset)
    .activeOffsetX([-ACTIVATION_DISTANCE_POINTS, ACTIVATION_DISTANCE_POINTS])
    .failOffsetY([-ACTIVATION_DISTANCE_POINTS, ACTIVATION_DISTANCE_POINTS])
    .onStart(() => startOffset.set(offset.get()))
    .onUpdate(({ translationX }) => {
      const nextOffset = startOffset.get() + translationX
      offset.set(clamp(nextOffset, minOffset, maxOffset))
      scheduleOnRN(setRevealedSide, nextOffset < 0 ? 'trailing' : 'leading')
    })
    .onEnd(({ translationX }) => {
      const isTowardsClosed = offset.get() * translationX <= 0
      if (isTowardsClosed || Math.abs(offset.get()) < OPEN_DISTANCE_POINTS) slideToOffset(0)
      else slideToOffset(translationX < 0 ? minOffset : maxOffset)
    })

  return { revealedSide, rowStyle, panGesture, closeRow: () => slideToOffset(0) }
}
