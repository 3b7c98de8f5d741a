import { useEffect, useEffectEvent, useState } from 'react'
import { useWindowDimensions, type ViewStyle } from 'react-native'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { MOTION_DURATION_MS } from '@/lib/theme'

const DISMISS_DISTANCE_POINTS = 80
const TIMING = { duration: MOTION_DURATION_MS }

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>

export interface SheetMotion {
  panelStyle: AnimatedViewStyle
  scrimStyle: AnimatedViewStyle
  dragGesture: PanGesture
  /** Slides the sheet out, then calls `onClose`. */
  dismissSheet(): void
}

/** Slides a sheet in and out, and lets it be dragged away. `withTiming` honours Reduce Motion. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const { height } = useWindowDimensions()
  const offset = useSharedValue(height)
  const [isDismissing, setIsDismissing] = useState(false)

  // If the owner keeps the sheet open, for example to ask about unsaved input, it slides back in.
  const finishDismissal = useEffectEvent(() => {
    setIsDismissing(false)
    onClose()
  })

  useEffect(() => {
    // `scheduleOnRN` needs a function that was created on the JavaScript thread.
    const handleExitEnd = (): void => finishDismissal()
    offset.set(
      withTiming(isDismissing ? height : 0, TIMING, (isFinished) => {
        if (isFinished && isDismissing) scheduleOnRN(handleExitEnd)
      }),
    )
  }, [height, isDismissing, offset])

  const dismissSheet = (): void => setIsDismissing(true)

  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: offset.get() }],
  }))
  const scrimStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: 1 - offset.get() / height }))
  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE_POINTS) scheduleOnRN(dismissSheet)
      else offset.set(withTiming(0, TIMING))
    })

  return { panelStyle, scrimStyle, dragGesture, dismissSheet }
}
