import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { TWO_COLUMN_MIN_WIDTH, useIsCompact } from '@/lib/use-is-compact'
import type { Action } from './action'
import { Icon, type IconName } from './icon'
import { LinkButton } from './link-button'
import { Text } from './text'

const TONES = {
  neutral: { className: 'bg-surface', color: 'foreground', icon: 'information-circle-outline' },
  success: { className: 'bg-success-fill', color: 'success', icon: 'checkmark-circle-outline' },
  warning: { className: 'bg-warning-fill', color: 'warning', icon: 'warning-outline' },
  destructive: {
    className: 'bg-destructive-fill',
    color: 'destructive',
    icon: 'alert-circle-outline',
  },
} as const

export interface BannerProps {
  tone?: keyof typeof TONES
  icon?: IconName
  title?: string
  message: string
  action?: Action
}

export function Banner({
  tone = 'neutral',
  icon = TONES[tone].icon,
  title,
  message,
  action,
}: BannerProps): ReactElement {
  const isStacked = useIsCompact(TWO_COLUMN_MIN_WIDTH)
  const { color } = TONES[tone]

  return (
    <View
      aria-live="polite"
      className={clsx(
        'flex-row items-center gap-2 rounded-control px-3 py-2.5',
        TONES[tone].className,
      )}
    >
      <Icon name={icon} size={18} color={color} />
      <View className={clsx('flex-1 gap-3', isStacked ? 'items-start' : 'flex-row items-center')}>
        <Text variant="small" color={color} className="shrink grow">
          {title ? (
            <Text variant="small" weight="semibold" color={color}>
              {title}{' '}
            </Text>
          ) : null}
          {message}
        </Text>
        {action && (
          <LinkButton {...action} size="small" color={tone === 'neutral' ? 'link' : color} />
        )}
      </View>
    </View>
  )
}
