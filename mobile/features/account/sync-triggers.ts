import { connectLiveUpdates } from '@/features/sync/live-updates'
import type { Services } from '@/services/services'
import type { Account } from './account'

/** A timer's note is stored on each keystroke, and each write counts as an edit. */
const EDIT_DEBOUNCE_MS = 300

type TriggerAccount = Pick<Account, 'token' | 'subscribeToEdits'>
type TriggerServices = Pick<Services, 'apiUrl' | 'appState' | 'network' | 'createWebSocket'>

/**
 * Calls `requestSync` after an edit, on a connection change, on an app state change and on a
 * live update. Returns a function that removes every trigger.
 */
export function startSyncTriggers(
  { token, subscribeToEdits }: TriggerAccount,
  { apiUrl, appState, network, createWebSocket }: TriggerServices,
  requestSync: () => void,
): () => void {
  let disconnectSocket: (() => void) | undefined
  let editTimeout: ReturnType<typeof setTimeout> | undefined

  function setLiveUpdatesEnabled(isEnabled: boolean): void {
    disconnectSocket?.()
    disconnectSocket =
      isEnabled && token
        ? connectLiveUpdates({
            baseUrl: apiUrl,
            token,
            onChange: requestSync,
            createSocket: createWebSocket,
          })
        : undefined
  }

  const subscriptions = [
    subscribeToEdits(() => {
      clearTimeout(editTimeout)
      editTimeout = setTimeout(requestSync, EDIT_DEBOUNCE_MS)
    }),
    // A lost connection also starts a run, because its failure is what shows the offline banner.
    network.subscribe((isConnected) => {
      requestSync()
      // A socket opened on the previous network can stay open without receiving anything.
      if (isConnected) setLiveUpdatesEnabled(appState.isActive())
    }),
    // Leaving the app also starts a run, because the debounce timeout does not fire in the background.
    appState.subscribe((isActive) => {
      requestSync()
      setLiveUpdatesEnabled(isActive)
    }),
  ]
  setLiveUpdatesEnabled(appState.isActive())

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe()
    clearTimeout(editTimeout)
    setLiveUpdatesEnabled(false)
  }
}
