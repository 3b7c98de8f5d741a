import { AppState } from 'react-native'
import type { AppStateMonitor } from './services'

export const appState: AppStateMonitor = {
  // iOS reports 'inactive' during launch and under system prompts, while the app is still visible.
  isActive: () => AppState.currentState !== 'background',
  subscribe(listener) {
    let wasActive = appState.isActive()
    const subscription = AppState.addEventListener('change', (state) => {
      const isActive = state === 'active'
      if (state === 'inactive' || isActive === wasActive) return
      wasActive = isActive
      listener(isActive)
    })
    return () => subscription.remove()
  },
}
