import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react'
import { useToastControls } from '@/components/ui/toast-context'
import { useLaunchPolicy } from '@/features/security/use-launch-policy'
import { useObservable } from '@/lib/use-observable'
import { useServices } from '@/services/services-context'
import type { Account } from './account'
import { AccountContext, LaunchPolicyContext } from './account-context'
import { startSyncTriggers } from './sync-triggers'

interface AccountProviderProps {
  account: Account
  children: ReactNode
}

/** Holds state of one user, so it needs a `key` that changes with `account.userId`. */
export function AccountProvider({ account, children }: AccountProviderProps): ReactElement {
  const services = useServices()
  const { appState, crashReporter } = services
  const { firmId, userId, activityQueue, codeStore, settingsStore, syncEngine } = account
  const { hideActionToast } = useToastControls()
  const [isLaunchSyncFinished, setIsLaunchSyncFinished] = useState(false)
  // Held here because a declined user switch remounts `DevicePolicyGuard`.
  const launchPolicy = useLaunchPolicy(useObservable(settingsStore)?.firm, isLaunchSyncFinished)
  // A mounted `useQuery` keeps its first client, so the client must outlive a replaced `account`.
  const [queryClient] = useState(() => new QueryClient())

  useEffect(() => () => queryClient.clear(), [queryClient])

  // A toast's Undo writes to `account`, which rejects writes once it is disposed.
  useEffect(() => () => hideActionToast(), [account, hideActionToast])

  useEffect(() => {
    crashReporter.setUser({ userId, firmId })
    return () => crashReporter.setUser(null)
  }, [crashReporter, firmId, userId])

  useEffect(
    () => startSyncTriggers(account, services, account.syncEngine.requestSync),
    [account, services],
  )

  // A large firm's codes take seconds to load, so they and the launch sync wait for the first frame.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => {
      codeStore.loadCodes().catch(crashReporter.recordError)
      void syncEngine.requestSync().then(() => setIsLaunchSyncFinished(true))
    })
    return () => cancelAnimationFrame(frameId)
  }, [codeStore, crashReporter, syncEngine])

  // Renewing the session replaces `activityQueue`, which must not count as opening the app.
  const recordAppOpened = useEffectEvent(() => activityQueue.recordEvent('app_opened'))
  useEffect(() => {
    recordAppOpened()
    return appState.subscribe((isActive) => {
      if (isActive) recordAppOpened()
    })
  }, [appState])

  useEffect(() => appState.subscribe((isActive) => focusManager.setFocused(isActive)), [appState])

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>
        <LaunchPolicyContext value={launchPolicy}>{children}</LaunchPolicyContext>
      </QueryClientProvider>
    </AccountContext>
  )
}
