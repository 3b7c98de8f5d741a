import { AppState } from 'react-native'
import type { AppStateMonitor } from './services'

export const appState: AppStateMonitor = {
  // iOS reports 'inactive' during launch and under system prompts, while the app is still visible.
  isActive: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active')
    })
    return () => subscription.remove()
  },
}
