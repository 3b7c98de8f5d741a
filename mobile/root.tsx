import './global.css'
import './lib/i18n/i18n'
// Imported by subpath: the packages' root modules add every font file to the bundle.
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular'
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold'
import Ionicons from '@expo/vector-icons/Ionicons'
import { useFonts } from 'expo-font'
import { ExpoRoot } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, type ReactElement } from 'react'
import { FONT_FAMILIES } from './lib/theme'
import type { Services } from './services/services'
import { ServicesContext } from './services/services-context'

const FONTS = {
  [FONT_FAMILIES.regular]: IBMPlexSans_400Regular,
  [FONT_FAMILIES.semibold]: IBMPlexSans_600SemiBold,
  ...Ionicons.font,
}

const routeContext = require.context('./app', true, /\.tsx$/)

void SplashScreen.preventAutoHideAsync()

/** The whole app. Each entry point renders it with its own `services`. */
export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS)
  const isReady = areFontsLoaded || fontError !== null

  useEffect(() => {
    if (fontError) services.crashReporter.recordError(fontError)
    if (isReady) SplashScreen.hide()
  }, [fontError, isReady, services])

  if (!isReady) return null

  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  )
}
