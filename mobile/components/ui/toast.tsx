import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { AccessibilityInfo } from 'react-native'
import {
  ToastControlsContext,
  ToastStateContext,
  useToastControls,
  type Toast,
  type ToastControls,
} from './toast-context'

const SHORT_TIMEOUT_MS = 3_500
const LONG_TIMEOUT_MS = 8_000

/** Returns a function that shows a toast, replacing the current one. */
export function useToast(): (toast: Toast) => void {
  return useToastControls().showToast
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null)
  const [outletIds, setOutletIds] = useState<string[]>([])

  useEffect(() => {
    if (!toast) return undefined
    // `useAnnouncement` would skip a toast with the same message as the one that it replaces.
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timeoutMs = isConfirmation(toast) ? SHORT_TIMEOUT_MS : LONG_TIMEOUT_MS
    const timeoutId = setTimeout(() => setToast(null), timeoutMs)
    return () => clearTimeout(timeoutId)
  }, [toast])

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: setToast,
      hideToast: (target) => setToast((current) => (current === target ? null : current)),
      hideConfirmation: () =>
        setToast((current) => (current && isConfirmation(current) ? null : current)),
      hideActionToast: () => setToast((current) => (current?.action ? null : current)),
      registerOutlet: (outletId) => {
        setOutletIds((ids) => [...ids, outletId])
        return () => setOutletIds((ids) => ids.filter((id) => id !== outletId))
      },
    }),
    [],
  )

  return (
    <ToastControlsContext value={controls}>
      <ToastStateContext value={{ toast, activeOutletId: outletIds.at(-1) }}>
        {children}
      </ToastStateContext>
    </ToastControlsContext>
  )
}

function isConfirmation(toast: Toast): boolean {
  return !toast.action && toast.tone !== 'error'
}
