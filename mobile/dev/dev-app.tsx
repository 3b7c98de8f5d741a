import './browser/preview.css'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { App } from '@/root'
import type { DevServices } from './dev-services'
import { DevicePolicyPanel } from './device-policy-panel'

export function DevApp({ services }: { services: DevServices }): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <App services={services} />
      <DevicePolicyPanel devicePolicy={services.devicePolicy} />
    </View>
  )
}
