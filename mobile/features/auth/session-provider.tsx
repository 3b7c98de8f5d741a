import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FailureScreen } from '@/components/layout/failure-screen'
import { Screen } from '@/components/layout/screen'
import { useObservable } from '@/lib/use-observable'
import type { Services } from '@/services/services'
import { useServices } from '@/services/services-context'
import { AuthContext, type Auth } from './session-context'
import { createSessionStore } from './session-store'
import { createSignInFlow } from './sign-in-flow'

/** Renders `children` once the stored session is loaded. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('auth')
  const services = useServices()
  const [auth] = useState(() => createAuth(services))
  // Serves the calls made before sign-in and caches nothing. AccountProvider has its own client.
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { mutations: { gcTime: 0 } } }),
  )
  const { sessionStore } = auth
  const { status } = useObservable(sessionStore)

  useEffect(() => {
    void sessionStore.loadSession()
    return () => void sessionStore.unloadSession()
  }, [sessionStore])

  if (status === 'loading') return <Screen isScrollable={false} />
  if (status === 'failed') {
    return (
      <FailureScreen
        title={t('loadFailed.title')}
        message={t('loadFailed.message')}
        onRetry={sessionStore.loadSession}
      />
    )
  }
  return (
    <AuthContext value={auth}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AuthContext>
  )
}

function createAuth(services: Services): Auth {
  const sessionStore = createSessionStore(services)
  return { sessionStore, signInFlow: createSignInFlow(sessionStore, services) }
}
