import { useSyncExternalStore, type ReactNode } from 'react'
import { useObservable } from '@/lib/use-observable'
import { useAccount } from './account-context'
import { FirstDownloadScreen } from './first-download-screen'

/** Renders `children` only after the first download, so they can always read the settings. */
export function FirstDownloadGuard({ children }: { children: ReactNode }): ReactNode {
  const { settingsStore, syncEngine } = useAccount()
  const settings = useObservable(settingsStore)
  const isComplete = useSyncExternalStore(
    syncEngine.status.subscribe,
    () => syncEngine.status.getSnapshot().isFirstDownloadComplete,
  )

  return settings && isComplete ? children : <FirstDownloadScreen />
}
