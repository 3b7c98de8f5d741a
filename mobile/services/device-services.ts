import AsyncStorage from '@react-native-async-storage/async-storage'
import Constants from 'expo-constants'
import { appState } from './app-state'
import { createAuthBrowser } from './auth-browser'
import { cryptoProvider } from './crypto'
import { DateTimePicker } from './date-time-picker'
import { haptics } from './haptics'
import { readDeviceLocale } from './locale'
import { network } from './network'
import { photoPicker } from './photo-picker'
import type { Services } from './services'
import { tokenStore } from './token-store'

type DeviceServices = Omit<Services, 'apiUrl' | 'crashReporter' | 'devicePolicy' | 'notifications'>

/** Builds the services whose modules are safe to import in every environment. */
export function createDeviceServices(): DeviceServices {
  return {
    appState,
    appVersion: Constants.expoConfig?.version ?? '',
    authBrowser: createAuthBrowser(),
    clock: () => new Date(),
    createWebSocket: (url, protocols) => new WebSocket(url, protocols),
    crypto: cryptoProvider,
    DateTimePicker,
    haptics,
    locale: readDeviceLocale(),
    network,
    photoPicker,
    storage: AsyncStorage,
    tokenStore,
  }
}
