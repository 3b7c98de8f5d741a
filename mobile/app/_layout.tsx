import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { ThemeProvider } from '@/components/layout/theme-provider'
import { ToastProvider } from '@/components/ui/toast'
import { SessionProvider } from '@/features/auth/session-provider'

export { ErrorBoundary } from '@/components/layout/error-boundary'

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <ToastProvider>
          <SessionProvider>
            <Stack screenOptions={{ headerShown: false }} />
          </SessionProvider>
        </ToastProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  )
}
