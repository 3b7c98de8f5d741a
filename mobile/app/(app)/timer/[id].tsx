import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { TimerScreen } from '@/features/timers/screen/timer-screen'

export default function TimerRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <TimerScreen key={id} id={id} />
}
