import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import type { Action } from './action'
import { Icon, type IconName } from './icon'
import { getSelectionProps } from './selection-props'
import { Text } from './text'

const VARIANTS = {
  outline: { className: 'border-border', color: 'foreground' },
  tint: { className: 'border-tint bg-tint', color: 'link' },
  hero: { className: 'border-hero-foreground/30', color: 'hero-foreground' },
} as const

interface ChipProps extends Action {
  /** Makes the chip a toggle, tinted while true. */
  isSelected?: boolean
  variant?: keyof typeof VARIANTS
  icon?: IconName
  trailingIcon?: IconName
  isDisabled?: boolean
  /** Pass false for a label of bounded length in a `ChipRow`, which scrolls to show all of it. */
  hasMaxWidth?: boolean
  accessibilityLabel?: string
  className?: string
}

export function Chip({
  label,
  onPress,
  isSelected,
  variant = isSelected ? 'tint' : 'outline',
  icon,
  trailingIcon,
  isDisabled = false,
  hasMaxWidth = true,
  accessibilityLabel = label,
  className,
}: ChipProps): ReactElement {
  const { color } = VARIANTS[variant]

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      {...getSelectionProps(isSelected)}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'py-1 active:opacity-60',
        hasMaxWidth && 'max-w-64',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          VARIANTS[variant].className,
        )}
      >
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="small" weight="semibold" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  )
}
