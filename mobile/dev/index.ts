import '@expo/metro-runtime'
import '../polyfills'
import { registerRootComponent } from 'expo'
import { maybeCompleteAuthSession } from 'expo-web-browser'
import { createElement } from 'react'
import { Platform } from 'react-native'
import { cancelClickAfterDrag } from './browser/cancel-click-after-drag'
import { DevApp } from './dev-app'
import { createDevServices } from './dev-services'

if (Platform.OS === 'web') cancelClickAfterDrag()

// In the browser's sign-in popup, post the redirect URL to the opener and mount no second app.
if (maybeCompleteAuthSession().type !== 'success') {
  const services = createDevServices()
  registerRootComponent(() => createElement(DevApp, { services }))
}
