import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { View } from 'react-native'

const VARIANTS = {
  default: { track: 'bg-border', fill: 'bg-primary' },
  hero: { track: 'bg-hero-foreground/20', fill: 'bg-hero-accent' },
}

interface ProgressBarProps {
  /** From 0 to 1. Other values are clamped, and NaN (zero of zero) is empty. */
  progress: number
  /** Omit it when adjacent text gives the value; the bar is then hidden from screen readers. */
  label?: string
  variant?: keyof typeof VARIANTS
  className?: string
}

export function ProgressBar({
  progress,
  label,
  variant = 'default',
  className,
}: ProgressBarProps): ReactElement {
  const percentage = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100)

  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={clsx(
        'h-1 self-stretch overflow-hidden rounded-full',
        VARIANTS[variant].track,
        className,
      )}
    >
      <View
        className={clsx('h-full rounded-full', VARIANTS[variant].fill)}
        style={{ width: `${percentage}%` }}
      />
    </View>
  )
}
