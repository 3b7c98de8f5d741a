import { Platform } from 'react-native'
import { createDeviceServices } from '@/services/device-services'
import { noOpCrashReporter } from '@/services/no-op-crash-reporter'
import type { Services } from '@/services/services'
import { createBrowserServices } from './browser/browser-services'
import { createExpoGoServices } from './expo-go-services'
import { createFakeDevicePolicy, type FakeDevicePolicy } from './fake-device-policy'

export interface DevServices extends Services {
  devicePolicy: FakeDevicePolicy
}

/** Neither Expo Go nor a browser contains Crashlytics or the DevicePolicy module. */
export function createDevServices(): DevServices {
  const deviceServices = createDeviceServices()

  return {
    ...deviceServices,
    ...(Platform.OS === 'web' ? createBrowserServices(deviceServices) : createExpoGoServices()),
    crashReporter: noOpCrashReporter,
    devicePolicy: createFakeDevicePolicy({
      storage: deviceServices.storage,
      isAdminSupported: Platform.OS !== 'ios',
    }),
  }
}
