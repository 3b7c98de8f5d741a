import { addNetworkStateListener } from 'expo-network'
import type { NetworkMonitor } from './services'

export const network: NetworkMonitor = {
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected === true),
    )
    return () => subscription.remove()
  },
}
