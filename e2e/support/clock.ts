import type { BrowserContext } from '@playwright/test'
import { startOfToday } from 'date-fns'

/** The clock keeps running, but the date cannot change during a test that starts near midnight. */
export function setClockToStartOfDay(context: BrowserContext): Promise<void> {
  return context.clock.setSystemTime(startOfToday())
}
