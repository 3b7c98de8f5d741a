import type { EntryPush } from '@tenths/api-client'
import { http, HttpResponse } from 'msw'
import type { MockApi } from '@/dev/api/mock-api'
import { buildEdit, buildServerTimeEntry, buildTimer } from '@/test/builders'
import { createMockPhone, MOCK_BASE_URL } from '@/test/mock-phone'

/** Calls `inspectPush` with each push. A response that it returns replaces the mock's. */
function inspectPushes(mockApi: MockApi, inspectPush: (push: EntryPush) => Response | void): void {
  const url = `${MOCK_BASE_URL}/entries/push`
  mockApi.handlers.unshift(
    http.post<never, EntryPush>(url, async ({ request }) =>
      inspectPush(await request.clone().json()),
    ),
  )
}

describe('pushing entries', () => {
  test('sends at most 50 mutations in a request', async () => {
    const { phone, mockApi } = await createMockPhone()
    const batchSizes: number[] = []
    inspectPushes(mockApi, ({ mutations }) => void batchSizes.push(mutations.length))
    for (let index = 0; index < 120; index += 1) await phone.entryStore.saveEntry(buildEdit())

    await phone.sync()

    expect(batchSizes).toEqual([50, 50, 20])
  })

  test.each([
    [400, 'invalid_request'],
    [413, 'too_large'],
  ])(
    'after a %i, only the entry that caused it stays unsynced, and is editable',
    async (status, reason) => {
      const { phone, mockApi } = await createMockPhone()
      inspectPushes(mockApi, ({ mutations }) => {
        const isRefused = mutations.some(({ entry }) => entry.id === 'refused')
        return isRefused ? HttpResponse.json({ reason, message: '' }, { status }) : undefined
      })
      await phone.entryStore.releaseEntries([buildEdit({ id: 'refused' })])
      await phone.entryStore.saveEntry(buildEdit({ id: 'accepted' }))

      await phone.sync()

      expect(phone.entryStore.getSnapshot()).toMatchObject([
        { id: 'refused', isEditable: true, violations: [{ field: 'entry', reason: 'invalid' }] },
        { id: 'accepted', syncState: 'synced' },
      ])
    },
  )
})

describe('pulling entries', () => {
  test('keeps released entries for 13 months, and drafts of any age', async () => {
    const { phone, mockApi } = await createMockPhone()
    phone.now = new Date(2027, 0, 22, 10)
    mockApi.putEntries([
      buildServerTimeEntry({ id: 'expired', status: 'released', date: '2025-12-21' }),
      buildServerTimeEntry({ id: 'retained', status: 'released', date: '2025-12-22' }),
      buildServerTimeEntry({ id: 'draft', status: 'draft', date: '2020-01-01' }),
    ])

    await phone.sync()

    expect(phone.entryStore.getSnapshot()).toMatchObject([{ id: 'retained' }, { id: 'draft' }])
  })

  test('keeps an unsynced edit of a released entry that is older than 13 months', async () => {
    const { phone, mockApi } = await createMockPhone()
    const entry = { id: 'entry-1', date: '2025-01-06' }
    mockApi.putEntries([buildServerTimeEntry({ ...entry, status: 'released' })])
    await phone.entryStore.saveEntry(buildEdit({ ...entry, narrative: 'Edited offline' }))

    await phone.sync()

    expect(phone.getEntry('entry-1').conflict?.phoneVersion).toMatchObject({
      narrative: 'Edited offline',
    })
  })

  test('does not filter by release date once the phone has an entry', async () => {
    const { phone } = await createMockPhone()
    await phone.entryStore.saveEntry(buildEdit())
    const queries: string[] = []
    phone.interceptOnce('/entries', (request, sendRequest) => {
      queries.push(new URL(request.url).search)
      return sendRequest(request)
    })

    await phone.sync()

    expect(queries).toEqual([''])
  })
})

describe('an unreadable entry that the server has', () => {
  async function createPhoneWithUnreadableEntry() {
    const { phone, mockApi } = await createMockPhone()
    mockApi.putEntries([buildServerTimeEntry({ id: 'entry-1' })])
    await phone.sync()
    await phone.storage.setItem('entry/entry-1', '{"truncated')
    await phone.relaunch()
    return phone
  }

  test('is downloaded again', async () => {
    const phone = await createPhoneWithUnreadableEntry()

    await phone.sync()

    expect(phone.getEntry('entry-1').syncState).toBe('synced')
  })

  test('has its text moved to a key under unreadable/', async () => {
    const phone = await createPhoneWithUnreadableEntry()

    await phone.sync()

    expect(await phone.storage.getItem('unreadable/entry/entry-1')).toBe('{"truncated')
  })
})

describe('timers', () => {
  test('an unreadable timer that the server has is downloaded again', async () => {
    const { phone } = await createMockPhone()
    await phone.timerStore.saveTimer(buildTimer({ id: 'timer-1' }))
    await phone.sync()
    await phone.storage.setItem('timer/timer-1', '{"truncated')
    await phone.relaunch()

    await phone.sync()

    expect(phone.timerStore.getSnapshot()).toMatchObject([{ id: 'timer-1' }])
  })

  test('a Stop interrupted after its entry is finished, with no additional time', async () => {
    const { phone, mockApi } = await createMockPhone()
    await phone.timerStore.saveTimer(buildTimer({ id: 'timer-1' }))
    await phone.entryStore.createEntryIfAbsent(buildEdit({ id: 'timer-1', timerId: 'timer-1' }))
    phone.now = new Date('2027-01-22T18:00:00Z')

    await phone.sync()

    expect(mockApi.getTimers()).toMatchObject([{ state: 'stopped', accumulatedSeconds: 3600 }])
    expect(phone.entryStore.getSnapshot()).toHaveLength(1)
  })

  test('an offer repeated after an interruption does not replace the accepted draft', async () => {
    const { phone } = await createMockPhone()
    const timer = buildTimer()
    const additionalTimes = [{ entryId: 'offer-1', seconds: 3600, timer }]
    await phone.internals.timerRecords.updateRecord(timer.id, () => ({
      id: timer.id,
      additionalTimes,
    }))
    await phone.entryStore.saveEntry(buildEdit({ id: 'offer-1', narrative: 'Accepted' }))

    await phone.sync()

    expect(phone.getEntry('offer-1')).toMatchObject({ narrative: 'Accepted', conflict: null })
  })

  test('a timer that the server cannot store stays on the phone', async () => {
    const { phone } = await createMockPhone()
    await phone.timerStore.saveTimer(buildTimer())
    phone.interceptOnce('/timers/sync', async () => new Response('', { status: 413 }))

    await phone.sync()

    expect(phone.timerStore.getSnapshot()).toMatchObject([{ state: 'running' }])
  })
})

describe('preferences', () => {
  test('an offline edit survives a relaunch and reaches a new phone', async () => {
    const { phone, mockApi } = await createMockPhone()
    const { phone: newPhone } = await createMockPhone(mockApi)
    await phone.syncedPreferences.updatePreferences({ dailyGoalMinutes: 420 })
    await phone.relaunch()

    await phone.sync()
    await newPhone.sync()

    expect(newPhone.syncedPreferences.getSnapshot().dailyGoalMinutes).toBe(420)
  })

  test('an edit made while the field is being sent is kept', async () => {
    const { phone } = await createMockPhone()
    await phone.syncedPreferences.updatePreferences({ dailyGoalMinutes: 420 })
    phone.interceptOnce('/preferences', async (request, sendRequest) => {
      await phone.syncedPreferences.updatePreferences({ dailyGoalMinutes: 480 })
      return sendRequest(request)
    })

    await phone.sync()

    expect(phone.syncedPreferences.getSnapshot().dailyGoalMinutes).toBe(480)
  })

  test('a refused field is reverted and blocks no other', async () => {
    const { phone } = await createMockPhone()
    await phone.syncedPreferences.updatePreferences({
      dailyGoalMinutes: 0,
      daysOff: ['2027-01-29'],
    })
    phone.interceptOnce('/preferences', async () =>
      Response.json({ reason: 'invalid_request', message: '' }, { status: 400 }),
    )

    await phone.sync()

    expect(phone.syncedPreferences.getSnapshot()).toMatchObject({
      dailyGoalMinutes: null,
      daysOff: ['2027-01-29'],
    })
  })
})
