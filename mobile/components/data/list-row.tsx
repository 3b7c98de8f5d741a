import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '../ui/text'
import { RowFrame, type RowFrameProps } from './row-frame'

interface ListRowProps extends RowFrameProps {
  /** A string, or nested `Text` elements. */
  title: ReactNode
  subtitle?: ReactNode
  /** A figure or an icon at the end of the press area. */
  value?: ReactNode
  leading?: ReactNode
}

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  ...frameProps
}: ListRowProps): ReactElement {
  return (
    <RowFrame {...frameProps}>
      {leading}
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        {subtitle ? (
          <Text variant="small" color="muted" numberOfLines={4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {typeof value === 'string' ? <Text weight="semibold">{value}</Text> : value}
    </RowFrame>
  )
}
