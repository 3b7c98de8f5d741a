import { useState } from 'react'
import type { LayoutChangeEvent, ViewStyle } from 'react-native'
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { MOTION_DURATION_MS } from '@/lib/theme'

const TOGGLED_SCALE = 2.5
const MAX_SCALE = 6
const TIMING = { duration: MOTION_DURATION_MS }

interface Zoom {
  isZoomed: boolean
  contentStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>
  gesture: ComposedGesture
  measureViewport: (event: LayoutChangeEvent) => void
  toggleZoom: () => void
}

/** Scales content on a pinch or double tap, and lets a drag move it within its viewport. */
export function useZoom(): Zoom {
  const [isZoomed, setIsZoomed] = useState(false)
  const [viewport, setViewport] = useState({ width: 0, height: 0 })
  const scale = useSharedValue(1)
  // In unscaled points, so that the centre of the viewport stays fixed while the scale changes.
  const offsetX = useSharedValue(0)
  const offsetY = useSharedValue(0)
  const contentStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
    ],
  }))

  function moveContent(changeX: number, changeY: number): void {
    const maxFraction = (1 - 1 / scale.get()) / 2
    const maxX = viewport.width * maxFraction
    const maxY = viewport.height * maxFraction
    offsetX.set(clamp(offsetX.get() + changeX / scale.get(), -maxX, maxX))
    offsetY.set(clamp(offsetY.get() + changeY / scale.get(), -maxY, maxY))
  }

  function toggleZoom(): void {
    scale.set(withTiming(isZoomed ? 1 : TOGGLED_SCALE, TIMING))
    offsetX.set(withTiming(0, TIMING))
    offsetY.set(withTiming(0, TIMING))
    setIsZoomed(!isZoomed)
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))
      moveContent(0, 0)
    })
    .onEnd(() => setIsZoomed(scale.get() > 1))
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => moveContent(changeX, changeY))
  const doubleTap = Gesture.Tap().runOnJS(true).numberOfTaps(2).onStart(toggleZoom)

  return {
    isZoomed,
    contentStyle,
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, drag), doubleTap),
    measureViewport: (event) => setViewport(event.nativeEvent.layout),
    toggleZoom,
  }
}
