import type { FirmSettings, PinnedMatter, Preferences } from '@tenths/api-client'
import type { ActivityEventType } from '@/features/activity/activity-event'
import { pickMatterLabels } from '@/features/codes/code-labels'
import type { CodeStore } from '@/features/codes/code-store'
import { isBillable } from '@/features/rules/billable'
import type { EntryStore } from '@/features/sync/entry-store'
import type { LocalEntry, LocalTimeEntry } from '@/features/sync/local-entry'
import type { LocalTimer, TimerStore } from '@/features/sync/timer-store'
import type { Clock } from '@/lib/clock'
import { calculateElapsedSeconds } from './elapsed-time'
import { buildContinuedDraft, buildNewDraft, expandNote, getContinuableDraft } from './timer-entry'
import { sortTimers } from './timer-order'
import {
  buildUnstartedTimer,
  hasStarted,
  toAdjustedTimer,
  toPausedTimer,
  toRunningTimer,
  toStoppedTimer,
} from './timer-transitions'

export type TimerDetails = Partial<
  Pick<
    LocalTimer,
    | 'clientId'
    | 'matterId'
    | 'taskId'
    | 'activityCodeId'
    | 'labels'
    | 'note'
    | 'billable'
    | 'continuedEntryId'
  >
>

export interface TimerDependencies {
  timerStore: TimerStore
  entryStore: EntryStore
  codeStore: Pick<CodeStore, 'loadCodes' | 'getSnapshot'>
  getFirmSettings: () => FirmSettings
  getPreferences: () => Preferences
  /** Called once for each stored change of state that the user requested. */
  recordEvent: (eventType: ActivityEventType) => void
  clock: Clock
  createId: () => string
}

/** An action on a timer that is already stopped does nothing. A start resolves to the timer's id. */
export interface TimerActions {
  /** Stores a timer that has not started, unless `id` exists. */
  createTimer(id: string): Promise<void>
  /** Resumes today's latest timer with the matter and its `billable`, or starts a new one. */
  switchToMatter(matter: PinnedMatter): Promise<string>
  /** Starts a new timer with the codes, `billable` and narrative of `entry`. */
  startTimerFromEntry(entry: LocalEntry): Promise<string>
  /** Starts or resumes the timer whose time Stop adds to `draft`. */
  continueDraft(draft: LocalTimeEntry): Promise<string>
  pauseTimer(id: string): Promise<void>
  resumeTimer(id: string): Promise<void>
  updateTimer(id: string, details: TimerDetails): Promise<void>
  adjustTimer(id: string, deltaSeconds: number): Promise<void>
  setElapsedTime(id: string, seconds: number): Promise<void>
  discardTimer(id: string): Promise<void>
  /** Resolves to the id of the draft that holds the time, or null if it was already stopped. */
  stopTimer(id: string): Promise<string | null>
}

function copyEntryDetails(entry: LocalEntry): TimerDetails {
  const { clientId, matterId, labels } = entry
  if (entry.kind === 'expense') return { clientId, matterId, labels: pickMatterLabels(labels) }
  const { taskId, activityCodeId, billable } = entry
  return { clientId, matterId, labels, taskId, activityCodeId, billable }
}

export function createTimerActions(dependencies: TimerDependencies): TimerActions {
  const { timerStore, entryStore, codeStore, recordEvent, clock, createId } = dependencies

  /** Runs actions in call order. Each gets the instant of its call, however long it waits. */
  function enqueueAction<Result>(action: (now: Date) => Promise<Result>): Promise<Result> {
    const now = clock()
    return timerStore.enqueueTask(() => action(now))
  }

  function changeTimer(
    id: string,
    transition: (timer: LocalTimer, now: Date) => LocalTimer,
  ): Promise<void> {
    return enqueueAction(async (now) => {
      const timer = timerStore.getTimer(id)
      if (timer) await timerStore.saveTimer(transition(timer, now))
    })
  }

  /** Pauses the others first, so that a kill between the writes cannot leave two running. */
  async function runTimerExclusively(timer: LocalTimer, now: Date): Promise<void> {
    for (const otherTimer of timerStore.listTimers()) {
      if (otherTimer.state === 'running' && otherTimer.id !== timer.id) {
        await timerStore.saveTimer(toPausedTimer(otherTimer, now))
      }
    }
    if (timer.state === 'running') return
    await timerStore.saveTimer(toRunningTimer(timer, now))
    recordEvent(hasStarted(timer) ? 'timer_resumed' : 'timer_started')
  }

  function resumeOrStartTimer(
    details: TimerDetails,
    isReusable?: (timer: LocalTimer, newTimer: LocalTimer) => boolean,
  ): Promise<string> {
    return enqueueAction(async (now) => {
      const newTimer = { ...buildUnstartedTimer(createId(), now), ...details }
      const timers = sortTimers(timerStore.listTimers())
      const timer = timers.find((candidate) => isReusable?.(candidate, newTimer)) ?? newTimer
      await runTimerExclusively(timer, now)
      return timer.id
    })
  }

  function findContinuedDraft(timer: LocalTimer): LocalTimeEntry | undefined {
    if (!timer.continuedEntryId) return undefined
    return getContinuableDraft(timer, entryStore.getEntry(timer.continuedEntryId))
  }

  /** Whether Stop gives the time of both timers the same matter, date and `billable`. */
  function hasSameBilling(timer: LocalTimer, newTimer: LocalTimer): boolean {
    const destination = findContinuedDraft(timer) ?? timer
    const codes = codeStore.getSnapshot()
    return (
      destination.matterId === newTimer.matterId &&
      destination.date === newTimer.date &&
      isBillable(destination, codes) === isBillable(newTimer, codes)
    )
  }

  /** A draft needs the client's rounding unit, and large code lists take seconds to load at launch. */
  async function pauseUntilCodesLoad(id: string, now: Date): Promise<void> {
    const timer = timerStore.getTimer(id)
    if (timer?.state === 'running') await timerStore.saveTimer(toPausedTimer(timer, now))
    // A failed load must not prevent the draft, which is validated again on release.
    await Promise.allSettled([codeStore.loadCodes()])
  }

  /** Resolves to null if a pull has meanwhile stored the entry of another phone's Stop. */
  async function writeDraft(stoppedTimer: LocalTimer): Promise<string | null> {
    const context = {
      firm: dependencies.getFirmSettings(),
      codes: codeStore.getSnapshot(),
      entries: entryStore.getSnapshot(),
      defaultTaskId: dependencies.getPreferences().defaultTaskId,
    }
    const draft = findContinuedDraft(stoppedTimer)
    if (draft) {
      // An interrupted Stop takes its elapsed time from the draft, which this save increases.
      await timerStore.finishStops()
      await entryStore.saveEntry(buildContinuedDraft(stoppedTimer, draft, context))
      return draft.id
    }
    const isCreated = await entryStore.createEntryIfAbsent(buildNewDraft(stoppedTimer, context))
    return isCreated ? stoppedTimer.id : null
  }

  return {
    createTimer: (id) =>
      enqueueAction(async (now) => {
        if (!timerStore.getTimer(id)) await timerStore.saveTimer(buildUnstartedTimer(id, now))
      }),
    switchToMatter: ({ clientId, matterId, labels }) =>
      resumeOrStartTimer({ clientId, matterId, labels }, hasSameBilling),
    startTimerFromEntry: (entry) =>
      resumeOrStartTimer({
        ...copyEntryDetails(entry),
        note: entry.kind === 'time' ? entry.narrative : '',
      }),
    continueDraft: (draft) =>
      resumeOrStartTimer(
        { ...copyEntryDetails(draft), continuedEntryId: draft.id },
        (timer) => timer.continuedEntryId === draft.id,
      ),
    pauseTimer: (id) =>
      enqueueAction(async (now) => {
        const timer = timerStore.getTimer(id)
        if (timer?.state !== 'running') return
        await timerStore.saveTimer(toPausedTimer(timer, now))
        recordEvent('timer_paused')
      }),
    resumeTimer: (id) =>
      enqueueAction(async (now) => {
        const timer = timerStore.getTimer(id)
        if (timer) await runTimerExclusively(timer, now)
      }),
    updateTimer: (id, details) =>
      changeTimer(id, (timer, now) => ({ ...timer, ...details, updatedAt: now.toISOString() })),
    adjustTimer: (id, deltaSeconds) =>
      changeTimer(id, (timer, now) => toAdjustedTimer(timer, deltaSeconds, now)),
    setElapsedTime: (id, seconds) =>
      changeTimer(id, (timer, now) =>
        toAdjustedTimer(timer, seconds - calculateElapsedSeconds(timer, now), now),
      ),
    discardTimer: (id) =>
      enqueueAction(async (now) => {
        const timer = timerStore.getTimer(id)
        if (!timer) return
        await timerStore.saveTimer(toStoppedTimer(timer, now))
        recordEvent('timer_discarded')
      }),
    stopTimer: (id) =>
      enqueueAction(async (now) => {
        if (!codeStore.getSnapshot().isReady) await pauseUntilCodesLoad(id, now)
        const timer = timerStore.getTimer(id)
        if (!timer) return null
        const stoppedTimer = toStoppedTimer(timer, now)
        const { abbreviations } = dependencies.getPreferences()
        const expandedTimer = expandNote(stoppedTimer, abbreviations, entryStore.getSnapshot())
        // The entry is written first: a timer counts as stopped once an entry refers to it.
        const entryId = await writeDraft(expandedTimer)
        // The sync offers additional time only for a timer that this phone has not stopped.
        if (!entryId) return null
        await timerStore.saveTimer(stoppedTimer)
        recordEvent('timer_stopped')
        return entryId
      }),
  }
}
