import { buildEdit, buildTimer } from '@/test/builders'
import { openTestStores } from '@/test/open-test-stores'
import { countUnsynced } from './sync-status'

test('a timer stopped offline counts only as its entry', async () => {
  const stores = await openTestStores()

  await stores.entryStore.saveEntry(buildEdit({ id: 'timer-1', timerId: 'timer-1' }))
  await stores.timerStore.saveTimer(buildTimer({ id: 'timer-1', state: 'stopped' }))

  expect(countUnsynced(stores)).toMatchObject({ unsyncedEntryCount: 1, unsyncedTimerCount: 0 })
})

test('a timer discarded offline counts as an unsynced timer', async () => {
  const stores = await openTestStores()

  await stores.timerStore.saveTimer(buildTimer({ state: 'stopped' }))

  expect(countUnsynced(stores).unsyncedTimerCount).toBe(1)
})

test('additional time that is not yet an offer counts as an unsynced timer', async () => {
  const stores = await openTestStores()
  const timer = buildTimer()

  await stores.internals.timerRecords.updateRecord(timer.id, () => ({
    id: timer.id,
    additionalTimes: [{ entryId: 'offer-1', seconds: 3600, timer }],
  }))

  expect(countUnsynced(stores).unsyncedTimerCount).toBe(1)
})
