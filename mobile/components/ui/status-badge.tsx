import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from './text'

const COLOR_CLASS_NAMES = {
  success: 'border-success/30 bg-success-fill',
  warning: 'border-warning/30 bg-warning-fill',
  destructive: 'border-destructive/30 bg-destructive-fill',
  link: 'border-link/30 bg-tint',
}

const STATUS_COLORS = {
  draft: 'warning',
  incomplete: 'warning',
  additionalTime: 'warning',
  queued: 'link',
  released: 'success',
  rejected: 'destructive',
  conflict: 'destructive',
} as const

export type BadgeStatus = keyof typeof STATUS_COLORS

export function StatusBadge({ status }: { status: BadgeStatus }): ReactElement {
  const { t } = useTranslation()
  const color = STATUS_COLORS[status]

  return (
    <View className={clsx('rounded-full border px-2.5 py-0.5', COLOR_CLASS_NAMES[color])}>
      <Text variant="caption" weight="semibold" color={color}>
        {t(`status.${status}`)}
      </Text>
    </View>
  )
}
