import { requireNativeModule } from 'expo'
import type { DevicePolicy } from './services'

/** Returns the native module in modules/device-policy, which implements `DevicePolicy` directly. */
export function loadDevicePolicy(): DevicePolicy {
  return requireNativeModule<DevicePolicy>('DevicePolicy')
}
