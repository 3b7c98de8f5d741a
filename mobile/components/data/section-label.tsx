import { clsx } from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '../ui/text'

interface SectionLabelProps {
  label: string
  /** A total as a string, or a control. */
  trailing?: ReactNode
  className?: string
}

export function SectionLabel({ label, trailing, className }: SectionLabelProps): ReactElement {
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
      {typeof trailing === 'string' ? (
        <Text variant="small" weight="semibold" color="muted">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  )
}
