import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import type { ColorToken } from '@/lib/theme'
import type { Action } from './action'
import { Icon, type IconName } from './icon'

const VARIANTS = {
  plain: { className: 'h-11 w-11', color: 'muted', iconSize: 22 },
  tint: { className: 'h-[38px] w-[38px] bg-tint', color: 'link', iconSize: 17 },
  // For tint and surface backgrounds, on which the tint variant's circle is not visible.
  card: {
    className: 'h-[38px] w-[38px] border border-border bg-card',
    color: 'link',
    iconSize: 17,
  },
  hero: { className: 'h-12 w-12 bg-hero-foreground/15', color: 'hero-foreground', iconSize: 20 },
  'hero-solid': { className: 'h-12 w-12 bg-hero-foreground', color: 'hero', iconSize: 20 },
} as const

interface IconButtonProps extends Action {
  icon: IconName
  variant?: keyof typeof VARIANTS
  color?: ColorToken
  isDisabled?: boolean
  accessibilityHint?: string
  className?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANTS[variant].color,
  isDisabled = false,
  accessibilityHint,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-11 items-center justify-center rounded-full active:opacity-60',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <View
        className={clsx('items-center justify-center rounded-full', VARIANTS[variant].className)}
      >
        <Icon name={icon} size={VARIANTS[variant].iconSize} color={color} />
      </View>
    </Pressable>
  )
}
