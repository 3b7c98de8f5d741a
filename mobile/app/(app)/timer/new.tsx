import type { ReactElement } from 'react'
import { TimerScreen } from '@/features/timers/screen/timer-screen'

export default function NewTimerRoute(): ReactElement {
  return <TimerScreen />
}
