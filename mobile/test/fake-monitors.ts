import { createObservable } from '@/lib/observable'
import type { AppStateMonitor, NetworkMonitor } from '@/services/services'

export interface FakeAppState extends AppStateMonitor {
  setActive(isActive: boolean): void
}

export interface FakeNetwork extends NetworkMonitor {
  setConnected(isConnected: boolean): void
}

export function createFakeAppState(initialState: { isActive: boolean }): FakeAppState {
  const isActive = createObservable(initialState.isActive)
  return {
    isActive: isActive.getSnapshot,
    setActive: isActive.setSnapshot,
    subscribe: (listener) => isActive.subscribe(() => listener(isActive.getSnapshot())),
  }
}

export function createFakeNetwork(initialState: { isConnected: boolean }): FakeNetwork {
  const isConnected = createObservable(initialState.isConnected)
  return {
    setConnected: isConnected.setSnapshot,
    subscribe: (listener) => isConnected.subscribe(() => listener(isConnected.getSnapshot())),
  }
}
