import { randomUUID } from 'node:crypto'
import type { CodePage, FirmSettings, Preferences } from '@tenths/api-client'
import type { Duration } from 'date-fns'
import { add } from 'date-fns/add'
import { createCodeStore } from '@/features/codes/code-store'
import {
  buildActivityCode,
  buildClient,
  buildFirmSettings,
  buildMatter,
  buildPreferences,
  buildTask,
} from './builders'
import { buildCodePage, createCodeApi } from './code-pages'
import { createMemoryStorage } from './memory-storage'
import { openTestStores } from './open-test-stores'
import { createTestTimerActions } from './test-timer-actions'

export const TEST_MATTER = { clientId: 'client-1', matterId: 'matter-1', labels: {} }

interface TestTimerOptions {
  /** Local time. */
  now?: string
  firm?: Partial<FirmSettings>
  preferences?: Partial<Preferences>
  codes?: Partial<CodePage>
}

/** Creates the timer actions over real stores in memory, with a clock that the test advances. */
export async function openTestTimers(options: TestTimerOptions = {}) {
  const storage = createMemoryStorage()
  const recordEvent = jest.fn()
  let now = new Date(options.now ?? '2027-01-22T10:00:00')

  function getNow() {
    return now
  }

  /** Opens new stores on the same storage, as a launch after a kill does. */
  async function launchApp() {
    const { timerStore, entryStore } = await openTestStores({ storage, clock: getNow })
    const codeStore = createCodeStore({ storage })
    const actions = createTestTimerActions({
      timerStore,
      entryStore,
      codeStore,
      getFirmSettings: () => buildFirmSettings(options.firm),
      getPreferences: () => buildPreferences(options.preferences),
      recordEvent,
      clock: getNow,
      createId: randomUUID,
    })
    return { actions, timerStore, entryStore, codeStore }
  }

  function advanceClock(duration: Duration) {
    now = add(now, duration)
  }

  const app = await launchApp()
  const codePage = buildCodePage({
    clients: [buildClient()],
    matters: [buildMatter()],
    tasks: [buildTask(), buildTask({ id: 'task-2', code: 'L120' })],
    activityCodes: [buildActivityCode()],
    ...options.codes,
  })
  await app.codeStore.pullCodes(createCodeApi(codePage))
  return { ...app, storage, recordEvent, getNow, advanceClock, launchApp }
}
