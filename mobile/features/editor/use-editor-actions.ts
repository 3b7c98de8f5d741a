import { useRouter } from 'expo-router'
import isDeepEqual from 'fast-deep-equal'
import { useTranslation } from 'react-i18next'
import { useToast } from '@/components/ui/toast'
import type { ExclusiveAction } from '@/components/ui/use-exclusive-action'
import type { LocalEntry } from '@/features/sync/local-entry'
import { useTimerActions } from '@/features/timers/use-timer-actions'
import { getTimerRevealHref } from '@/features/today/timer-reveal'
import { useFormatters } from '@/lib/use-formatters'
import { useGoBack } from '@/lib/use-go-back'
import { useServices } from '@/services/services-context'
import { getDuplicateHref, getEntryHref, getNextEntryHref } from './entry-routes'
import type { FormValues } from './form/form-values'
import { copyValues } from './form/new-values'
import type { FormBase } from './unsaved-form-store'
import { useDeleteEntry } from './use-delete-entry'
import type { EntryForm } from './use-entry-form'
import type { SubmitEntry } from './use-submit-entry'

type Navigate = () => void

export interface EditorActions {
  saveDraft: (navigate?: Navigate) => void
  discardChanges: (navigate: Navigate) => void
  releaseEntry: () => void
  deleteDraft: () => void
  saveAndOpenNewEntry: () => void
  saveAsNewDraft: (navigate?: Navigate) => void
  duplicateEntry: () => void
  startTimer: () => void
  continueDraft: () => void
  splitDraft: () => void
  openConflict: () => void
}

interface EditorActionOptions {
  form: EntryForm
  base: FormBase
  entry: LocalEntry | undefined
  /** The id that `saveAsNewDraft` writes to. */
  newDraftId: string
  submitEntry: SubmitEntry
  loadEntry: (entry: LocalEntry) => void
  runAction: ExclusiveAction['runAction']
}

export function useEditorActions(options: EditorActionOptions): EditorActions {
  const { form, base, entry, newDraftId, submitEntry, loadEntry, runAction } = options
  const { t } = useTranslation('editor')
  const { formatShortDate } = useFormatters()
  const { createUuid } = useServices().crypto
  const router = useRouter()
  const goBack = useGoBack()
  const showToast = useToast()
  const timerActions = useTimerActions()
  const deleteEntry = useDeleteEntry()

  const baseVersion = base.version ?? 0

  function saveDraftAndLeave(values: FormValues, version: number, navigate: Navigate): void {
    void runAction(async () => {
      if (!(await submitEntry(values, 'save', version))) return undefined
      // Names the date, because the previous screen can list another date and omit this entry.
      showToast({ message: t('toasts.saved', { date: formatShortDate(values.date) }) })
      return navigate
    })
  }

  /** Saves the form if it differs from the stored entry, then passes that entry to `action`. */
  function runEntryAction(action: (stored: LocalEntry) => Promise<Navigate | void>): void {
    void runAction(async () => {
      const isStored = entry && isDeepEqual(form.state.values, base.values)
      const stored = isStored ? entry : await submitEntry(form.state.values, 'save', baseVersion)
      if (!stored) return undefined
      loadEntry(stored)
      return action(stored)
    })
  }

  function startTimerAndLeave(startTimer: (stored: LocalEntry) => Promise<boolean>): void {
    runEntryAction(async (stored) => {
      const isStarted = await startTimer(stored)
      return isStarted ? () => router.dismissTo(getTimerRevealHref(createUuid())) : undefined
    })
  }

  return {
    saveDraft: (navigate = goBack) => saveDraftAndLeave(form.state.values, baseVersion, navigate),
    discardChanges: (navigate) => void runAction(async () => navigate),
    releaseEntry() {
      void runAction(async () =>
        (await submitEntry(form.state.values, 'release', baseVersion)) ? goBack : undefined,
      )
    },
    deleteDraft() {
      void runAction(async () => (entry && (await deleteEntry(entry)) ? goBack : undefined))
    },
    saveAndOpenNewEntry() {
      const { values } = form.state
      saveDraftAndLeave(values, baseVersion, () => router.replace(getNextEntryHref(values)))
    },
    saveAsNewDraft(navigate = goBack) {
      saveDraftAndLeave(copyValues(form.state.values, newDraftId), 0, navigate)
    },
    duplicateEntry: () =>
      runEntryAction(async (stored) => () => router.replace(getDuplicateHref(stored))),
    startTimer: () => startTimerAndLeave(timerActions.startTimerFromEntry),
    continueDraft: () =>
      startTimerAndLeave(
        async (stored) => stored.kind === 'time' && timerActions.continueDraft(stored),
      ),
    // The editor stays open and accepts a second tap, for which `push` would add a second screen.
    splitDraft: () => runEntryAction(async (stored) => router.navigate(`/split/${stored.id}`)),
    openConflict: () =>
      runEntryAction(async (stored) => () => router.replace(getEntryHref(stored))),
  }
}
