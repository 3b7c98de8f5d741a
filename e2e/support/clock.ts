import type { BrowserContext } from '@playwright/test'

/** The clock keeps running from local midnight of a fixed date, whatever the real date is. */
export function setClockToStartOfDay(context: BrowserContext): Promise<void> {
  return context.clock.setSystemTime('2027-01-22T00:00')
}
