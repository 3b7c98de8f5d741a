import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

// Large styles scale less than body text, as they do in both platforms' own type scales.
const VARIANTS = {
  timer: { className: 'text-timer', weight: 'semibold', maxScale: 1 },
  display: { className: 'text-display', weight: 'semibold', maxScale: 1.2 },
  title: { className: 'text-title', weight: 'semibold', maxScale: 1.5 },
  heading: { className: 'text-heading', weight: 'semibold', maxScale: 1.75 },
  body: { className: 'text-body', weight: 'regular', maxScale: 2 },
  dense: { className: 'text-dense', weight: 'regular', maxScale: 2 },
  small: { className: 'text-small', weight: 'regular', maxScale: 2 },
  caption: { className: 'text-caption', weight: 'regular', maxScale: 2 },
} as const

const WEIGHT_CLASS_NAMES = { regular: 'font-sans', semibold: 'font-sans-semibold' }

const COLOR_CLASS_NAMES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  link: 'text-link',
  'primary-foreground': 'text-primary-foreground',
  'hero-foreground': 'text-hero-foreground',
  'hero-muted': 'text-hero-muted',
  success: 'text-success',
  warning: 'text-warning',
  destructive: 'text-destructive',
}

export type TextColor = keyof typeof COLOR_CLASS_NAMES

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS
  weight?: keyof typeof WEIGHT_CLASS_NAMES
  color?: TextColor
}

export function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = 'foreground',
  className,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      className={clsx(
        VARIANTS[variant].className,
        WEIGHT_CLASS_NAMES[weight],
        COLOR_CLASS_NAMES[color],
        className,
      )}
      {...textProps}
    />
  )
}
