import { useSelector } from '@tanstack/react-form'
import isDeepEqual from 'fast-deep-equal'
import { useEffectEvent, useLayoutEffect, useState } from 'react'
import { isEntryLocked } from '@/features/rules/entry-state'
import { hasSameContent } from '@/features/sync/entry-record'
import { inheritEarlierTimers } from '@/features/sync/entry-timers'
import type { LocalEntry } from '@/features/sync/local-entry'
import { createObservable } from '@/lib/observable'
import { useObservable } from '@/lib/use-observable'
import { buildEntry } from './form/build-entry'
import { convertToFormValues, type FormValues } from './form/form-values'
import { mergeValues } from './form/merge-values'
import type { FormBase } from './unsaved-form-store'
import { replaceValues, type EntryForm } from './use-entry-form'
import { useFormContext } from './use-form-context'

interface FormBaseState {
  base: FormBase
  /** Whether the stored entry and the user changed the same field. Saving is then a conflict. */
  isOutdated: boolean
  /** Replaces the user's input with `entry`. */
  loadEntry: (entry: LocalEntry) => void
}

/** Merges changes of `entry` into `form` without overwriting the fields that the user edited. */
export function useFormBase(
  form: EntryForm,
  initialBase: FormBase,
  entry: LocalEntry | undefined,
): FormBaseState {
  const context = useFormContext()
  // An external store like the form's own, so that no render pairs new values with the old base.
  const [baseStore] = useState(() => createObservable(initialBase))
  const base = useObservable(baseStore)
  const latestValues = entry && convertToFormValues(entry, context.decimalSeparator)
  const isOutdated = latestValues !== undefined && !isDeepEqual(latestValues, base.values)
  // Undoing a change that blocked the merge makes the form read-only, without Load latest.
  const isLockedAndUnchanged = useSelector(
    form.store,
    ({ values }) => entry !== undefined && isEntryLocked(entry) && isDeepEqual(values, base.values),
  )

  function rebaseForm(latest: LocalEntry, values?: FormValues): void {
    const baseValues = convertToFormValues(latest, context.decimalSeparator)
    baseStore.setSnapshot({ values: baseValues, version: latest.baseVersion })
    replaceValues(form, values ?? baseValues)
  }

  const mergeEntry = useEffectEvent((latest: LocalEntry) => {
    const { values } = form.state
    if (!latestValues || (!isOutdated && base.version === latest.baseVersion)) return
    const merged = mergeValues(base.values, values, latestValues)
    if (merged) return rebaseForm(latest, merged)
    const formEntry = inheritEarlierTimers(buildEntry(values, context), latest)
    // The app was killed between saving the entry and deleting its unsaved form.
    if (hasSameContent(formEntry, latest)) rebaseForm(latest)
  })

  // Runs before paint, so that a change which merges never shows as outdated.
  useLayoutEffect(() => {
    if (entry) mergeEntry(entry)
  }, [entry, isLockedAndUnchanged])

  return { base, isOutdated, loadEntry: rebaseForm }
}
