import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '../ui/text'

interface SectionLabelProps {
  label: string
  total?: string
  className?: string
}

export function SectionLabel({ label, total, className }: SectionLabelProps): ReactElement {
  return (
    <View className={clsx('flex-row items-center justify-between gap-3', className)}>
      <Text
        role="heading"
        aria-level={2}
        variant="small"
        weight="semibold"
        color="muted"
        className="shrink"
      >
        {label}
      </Text>
      {total ? (
        <Text variant="small" weight="semibold" color="muted">
          {total}
        </Text>
      ) : null}
    </View>
  )
}
