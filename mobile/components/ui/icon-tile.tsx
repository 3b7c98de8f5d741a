import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon, type IconName } from './icon'

export function IconTile({ icon }: { icon: IconName }): ReactElement {
  return (
    <View className="h-[72px] w-[72px] items-center justify-center rounded-hero bg-tint">
      <Icon name={icon} size={36} color="link" />
    </View>
  )
}
