import { getUserData } from '@/dev/api/mock-state'
import { buildTimer } from './builders'
import type { PhoneSeed } from './seed-app'

/** Seeds a timer that another phone stopped at 10 minutes, with 3 more hours on this phone. */
export function buildAdditionalTimeSeed(): PhoneSeed {
  const timer = buildTimer({ state: 'paused', startedAt: null, accumulatedSeconds: 600 })
  return {
    timers: [timer],
    async prepareAccount({ timerStore }, server) {
      const userData = getUserData(server.state)
      userData.changeCounter += 1
      userData.timers.set(timer.id, {
        ...timer,
        state: 'stopped',
        userId: userData.userId,
        version: userData.changeCounter,
      })
      await timerStore.saveTimer({
        ...timer,
        accumulatedSeconds: 11_400,
        updatedAt: '2027-01-22T13:00:00.000Z',
      })
    },
  }
}
