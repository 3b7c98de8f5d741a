import { useEffect } from 'react'
import { useWindowDimensions, type ViewStyle } from 'react-native'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { MOTION_DURATION_MS } from '@/lib/theme'

const DISMISS_DISTANCE_POINTS = 80
const TIMING = { duration: MOTION_DURATION_MS }

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>

interface SheetMotion {
  panelStyle: AnimatedViewStyle
  scrimStyle: AnimatedViewStyle
  dragGesture: PanGesture
}

/** Slides a sheet in and lets it be dragged away. `withTiming` honours Reduce Motion by default. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const { height } = useWindowDimensions()
  const offset = useSharedValue(height)

  useEffect(() => {
    offset.set(withTiming(0, TIMING))
  }, [offset])

  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: offset.get() }],
  }))
  const scrimStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: 1 - offset.get() / height }))
  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE_POINTS) scheduleOnRN(onDismiss)
      // The owner may keep the sheet open, for example to ask about unsaved input.
      offset.set(withTiming(0, TIMING))
    })

  return { panelStyle, scrimStyle, dragGesture }
}
