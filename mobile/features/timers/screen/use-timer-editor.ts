import type { PinnedMatter } from '@tenths/api-client'
import { useState } from 'react'
import { usePreferences, useTimers } from '@/features/account/account-hooks'
import { buildCodeLabels } from '@/features/codes/code-labels'
import { applyCodeChange, type CodeChange } from '@/features/codes/code-selection'
import { useCodes } from '@/features/codes/use-codes'
import { expandAbbreviation } from '@/features/rules/abbreviations'
import { isBillableOnOtherMatter } from '@/features/rules/billable'
import { MAX_TEXT_LENGTH } from '@/features/rules/limits'
import { removeNulCharacters } from '@/features/rules/storable-text'
import type { LocalTimer } from '@/features/sync/timer-store'
import { useGoBack } from '@/lib/use-go-back'
import { useServices } from '@/services/services-context'
import type { TimerDetails } from '../timer-actions'
import { buildUnstartedTimer, hasStarted } from '../timer-transitions'
import { useTimerActions } from '../use-timer-actions'
import { useOpenDraft } from './use-open-draft'

export interface TimerEditor {
  /** Undefined once the timer has been stopped or discarded outside this screen. */
  timer: LocalTimer | undefined
  isStored: boolean
  /** Whether Stop or Discard has been pressed and the screen is about to close. */
  isClosing: boolean
  note: string
  changeNote(text: string): Promise<void>
  changeCodes(change: CodeChange): Promise<boolean>
  startOnMatter(matter: PinnedMatter): Promise<void>
  runTimer(): Promise<void>
  pauseTimer(): Promise<boolean>
  adjustTimer(deltaSeconds: number): Promise<void>
  setElapsedTime(seconds: number): Promise<void>
  stopTimer(): Promise<void>
  discardTimer(): Promise<void>
}

/** Stores every change at once, so the Timer screen has nothing to save when it is left or killed. */
export function useTimerEditor(timerId: string, isNew: boolean): TimerEditor {
  const goBack = useGoBack()
  const { clock } = useServices()
  const openDraft = useOpenDraft()
  const actions = useTimerActions({ onStopped: openDraft })
  const codes = useCodes()
  const { abbreviations } = usePreferences()
  const storedTimer = useTimers().find(({ id }) => id === timerId)
  // A new timer is stored on its first change, so opening the screen writes nothing.
  const [newTimer, setNewTimer] = useState(() =>
    isNew ? buildUnstartedTimer(timerId, clock()) : undefined,
  )
  // Keeps the content on screen between the stop and the end of the navigation.
  const [closingTimer, setClosingTimer] = useState<LocalTimer>()
  // An object, so that a finished write can tell by identity whether the user has typed since.
  const [unsavedNote, setUnsavedNote] = useState<{ note: string }>()

  if (storedTimer && newTimer) setNewTimer(undefined)
  const timer = storedTimer ?? newTimer ?? closingTimer
  const note = (unsavedNote ?? timer)?.note ?? ''

  /** Actions run in call order, so the creation needs no await. */
  function storeNewTimer(): void {
    if (newTimer) void actions.createTimer(timerId)
  }

  function saveDetails(details: TimerDetails): Promise<boolean> {
    storeNewTimer()
    return actions.updateTimer(timerId, details)
  }

  async function changeCodes(change: CodeChange): Promise<boolean> {
    if (!timer) return false
    const selection = applyCodeChange(timer, change, codes)
    return saveDetails({
      ...selection,
      labels: buildCodeLabels({ ...timer, ...selection }, codes),
      billable: isBillableOnOtherMatter(timer, codes),
      // A draft that becomes editable again must not receive the time of another matter.
      continuedEntryId: null,
    })
  }

  async function runTimer(): Promise<void> {
    storeNewTimer()
    await actions.resumeTimer(timerId)
  }

  return {
    timer,
    isStored: newTimer === undefined,
    isClosing: closingTimer !== undefined,
    note,
    changeCodes,
    runTimer,
    async changeNote(text) {
      const typedNote = removeNulCharacters(text)
      const expandedNote = expandAbbreviation(note, typedNote, abbreviations)
      const details = { note: expandedNote.length <= MAX_TEXT_LENGTH ? expandedNote : typedNote }
      setUnsavedNote(details)
      if (await saveDetails(details)) {
        setUnsavedNote((latestDetails) => (latestDetails === details ? undefined : latestDetails))
      }
    },
    async startOnMatter(matter) {
      // Time already recorded on another matter stays with that matter.
      if (timer?.matterId && timer.matterId !== matter.matterId && hasStarted(timer)) {
        if (await actions.switchToMatter(matter)) goBack()
      } else if (await changeCodes({ matterId: matter.matterId })) {
        await runTimer()
      }
    },
    pauseTimer: () => actions.pauseTimer(timerId),
    async adjustTimer(deltaSeconds) {
      storeNewTimer()
      await actions.adjustTimer(timerId, deltaSeconds)
    },
    async setElapsedTime(seconds) {
      storeNewTimer()
      await actions.setElapsedTime(timerId, seconds)
    },
    async stopTimer() {
      setClosingTimer(timer)
      const isNoteStored = !unsavedNote || (await saveDetails(unsavedNote))
      const isStopped = isNoteStored && (await actions.stopTimer(timerId))
      if (!isStopped) setClosingTimer(undefined)
    },
    async discardTimer() {
      setClosingTimer(timer)
      if (await actions.discardTimer(timerId)) goBack()
      else setClosingTimer(undefined)
    },
  }
}
