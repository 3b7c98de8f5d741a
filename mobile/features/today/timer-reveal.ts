import { useLocalSearchParams } from 'expo-router'

/** Returns Today's URL after a timer action. `revealId` must be unique for each action. */
export function getTimerRevealHref(revealId: string): string {
  return `/?timerRevealId=${revealId}`
}

/**
 * Returns the `revealId` of the action that last navigated to Today. Unlike the running timer's id,
 * it also changes on Continue of a timer that is already running, and never on a sync.
 */
export function useTimerRevealId(): string | undefined {
  return useLocalSearchParams<{ timerRevealId?: string }>().timerRevealId
}
