import './browser/preview.css'
import type { ReactElement } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { App } from '@/root'
import type { DevServices } from './dev-services'
import { DevicePolicyPanel } from './device-policy-panel'

export function DevApp({ services }: { services: DevServices }): ReactElement {
  return (
    <SafeAreaProvider>
      <App services={services} />
      <DevicePolicyPanel devicePolicy={services.devicePolicy} />
    </SafeAreaProvider>
  )
}
