import { useEffect, useEffectEvent, useState } from 'react'
import { useWindowDimensions, type ViewStyle } from 'react-native'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { MOTION_DURATION_MS } from '@/lib/theme'

const DISMISS_DISTANCE_POINTS = 80
const TIMING = { duration: MOTION_DURATION_MS }

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>

interface SheetState {
  isClosed: boolean
  isDismissible: boolean
}

export interface SheetMotion {
  panelStyle: AnimatedViewStyle
  scrimStyle: AnimatedViewStyle
  dragGesture: PanGesture
  isExiting: boolean
  /** Slides the sheet out, then calls `onExitEnd`. Does nothing unless `isDismissible`. */
  dismissSheet(): void
}

/** Slides a sheet in and out, and lets it be dragged away. `withTiming` honours Reduce Motion. */
export function useSheetMotion(
  { isClosed, isDismissible }: SheetState,
  onExitEnd: () => void,
): SheetMotion {
  const { height } = useWindowDimensions()
  const offset = useSharedValue(height)
  const [isDismissing, setIsDismissing] = useState(false)
  const isExiting = isClosed || isDismissing

  // If the owner keeps the sheet open, for example to ask about unsaved input, it slides back in.
  const finishExit = useEffectEvent(() => {
    setIsDismissing(false)
    onExitEnd()
  })

  useEffect(() => {
    offset.set(withTiming(isExiting ? height : 0, TIMING))
    if (!isExiting) return undefined
    // A timeout, because a drag that is still in progress can cancel the animation.
    const timeoutId = setTimeout(finishExit, MOTION_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [height, isExiting, offset])

  function dismissSheet(): void {
    if (isDismissible) setIsDismissing(true)
  }

  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: offset.get() }],
  }))
  const scrimStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: 1 - offset.get() / height }))
  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .enabled(isDismissible)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE_POINTS) scheduleOnRN(dismissSheet)
      else offset.set(withTiming(0, TIMING))
    })

  return { panelStyle, scrimStyle, dragGesture, isExiting, dismissSheet }
}
