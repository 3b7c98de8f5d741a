import { millisecondsInMinute } from 'date-fns/constants'
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { useServices } from '@/services/services-context'

/** Returns the current time, updated on focus and then once a minute while the screen is focused. */
export function useCurrentMinute(): Date {
  const { clock } = useServices()
  const [now, setNow] = useState(clock)

  useFocusEffect(
    useCallback(() => {
      setNow(clock())
      const interval = setInterval(() => setNow(clock()), millisecondsInMinute)
      return () => clearInterval(interval)
    }, [clock]),
  )

  return now
}
