import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { ActivityIndicator, Pressable } from 'react-native'
import { useColors } from '@/lib/theme'
import type { Action } from './action'
import { Icon, type IconName } from './icon'
import { Text } from './text'

const VARIANTS = {
  primary: {
    className: 'border-primary bg-primary active:opacity-80',
    color: 'primary-foreground',
  },
  secondary: { className: 'border-border bg-card active:bg-surface', color: 'foreground' },
  destructive: {
    className: 'border-border bg-card active:bg-destructive-fill',
    color: 'destructive',
  },
} as const

const LAYOUTS = {
  inline: { className: 'flex-row gap-1.5 px-3', textVariant: 'body' },
  dense: { className: 'flex-row gap-1 px-1.5', textVariant: 'dense' },
  tile: { className: 'gap-0.5 px-0.5', textVariant: 'small' },
} as const

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS
  layout?: keyof typeof LAYOUTS
  icon?: IconName
  isDisabled?: boolean
  isLoading?: boolean
  className?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  layout = 'inline',
  icon,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactElement {
  const colors = useColors()
  const { color } = VARIANTS[variant]

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'min-h-12 items-center justify-center rounded-control border py-2',
        VARIANTS[variant].className,
        LAYOUTS[layout].className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={17} color={color} />}
      <Text
        variant={LAYOUTS[layout].textVariant}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  )
}
