import { createContext, use } from 'react'
import type { Action } from './action'

export interface Toast {
  message: string
  tone?: 'success' | 'error'
  action?: Action
}

export interface ToastControls {
  showToast(toast: Toast): void
  /** Does nothing if another toast has replaced `toast`. */
  hideToast(toast: Toast): void
  /** Hides the current toast unless it has an action or reports an error. */
  hideConfirmation(): void
  /** Hides the current toast if it has an action. */
  hideActionToast(): void
  /** Makes `outletId` the active outlet until the returned function is called. */
  registerOutlet(outletId: string): () => void
}

interface ToastState {
  toast: Toast | null
  activeOutletId: string | undefined
}

// Separate contexts, so that showing a toast does not re-render every screen that can show one.
export const ToastControlsContext = createContext<ToastControls | null>(null)
export const ToastStateContext = createContext<ToastState>({
  toast: null,
  activeOutletId: undefined,
})

export function useToastControls(): ToastControls {
  const controls = use(ToastControlsContext)
  if (!controls) throw new Error('useToastControls was called outside ToastProvider')
  return controls
}
