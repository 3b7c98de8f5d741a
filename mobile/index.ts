import '@expo/metro-runtime'
import './polyfills'
import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { App } from './root'
import { parseApiUrl } from './services/api-url'
import { createCrashReporter } from './services/crash-reporter'
import { loadDevicePolicy } from './services/device-policy'
import { createDeviceServices } from './services/device-services'
import { createLocalNotifications } from './services/notifications'
import type { Services } from './services/services'

const services: Services = {
  // First, so that a failure in the lines below is reported.
  crashReporter: createCrashReporter(),
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  devicePolicy: loadDevicePolicy(),
  notifications: createLocalNotifications(),
  ...createDeviceServices(),
}

registerRootComponent(() => createElement(App, { services }))
