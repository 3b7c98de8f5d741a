import { useRouter } from 'expo-router'
import { useCallback } from 'react'

/** Returns a function that leaves the screen. A deep link has no history, so it leads to Today. */
export function useGoBack(): () => void {
  const router = useRouter()
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router])
}
