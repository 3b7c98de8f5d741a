import { useEffect, useState } from 'react'
import { useToastControls, type Toast } from './toast-context'

/** Like `useToast`, but hides the toast on unmount, for an action that needs the caller's state. */
export function useScopedToast(): (toast: Toast) => void {
  const { showToast, hideToast } = useToastControls()
  const [toast, setToast] = useState<Toast>()

  useEffect(() => {
    if (!toast) return undefined
    showToast(toast)
    return () => hideToast(toast)
  }, [hideToast, showToast, toast])

  return setToast
}
