import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { ColorToken } from '@/lib/theme'
import { Icon, type IconName } from '../ui/icon'
import { Text } from '../ui/text'
import { RowFrame, type RowFrameProps } from './row-frame'

interface SettingsRowProps extends Pick<RowFrameProps, 'trailing' | 'onPress'> {
  icon: IconName
  iconColor?: ColorToken
  label: string
  description?: string
  value?: string
}

export function SettingsRow({
  icon,
  iconColor = 'muted',
  label,
  description,
  value,
  trailing,
  onPress,
}: SettingsRowProps): ReactElement {
  return (
    <RowFrame
      trailing={trailing}
      onPress={onPress}
      accessibilityLabel={[label, value, description].filter(Boolean).join(', ')}
    >
      <Icon name={icon} color={iconColor} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text className="max-w-full">{label}</Text>
          {value ? (
            <Text color="muted" className="max-w-full">
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="small" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-forward" size={16} color="muted" />}
    </RowFrame>
  )
}
