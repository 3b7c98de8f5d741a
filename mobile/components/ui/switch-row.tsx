import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { MOTION_DURATION_MS } from '@/lib/theme'
import { Text } from './text'

const THUMB_TRAVEL_POINTS = 20

interface SwitchRowProps {
  label: string
  hint?: string
  value: boolean
  onValueChange(value: boolean): void
  isDisabled?: boolean
}

/** The whole row is one switch, so its label is part of the touch target. */
export function SwitchRow({
  label,
  hint,
  value,
  onValueChange,
  isDisabled = false,
}: SwitchRowProps): ReactElement {
  const thumbOffset = value ? THUMB_TRAVEL_POINTS : 0
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: MOTION_DURATION_MS }) }],
  }))

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        {hint ? (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View
        className={clsx(
          'w-[52px] items-start rounded-full p-0.5',
          value ? 'bg-primary' : 'bg-input',
          isDisabled && 'opacity-40',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-7 w-7 rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  )
}
