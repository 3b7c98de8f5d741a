import type { Violation } from '@tenths/api-client'
import { useTranslation } from 'react-i18next'
import { useToast } from '@/components/ui/toast'
import { useAccount } from '@/features/account/account-context'
import { buildCodeLabels } from '@/features/codes/code-labels'
import { useRelease } from '@/features/rules/use-release'
import { findWarnings } from '@/features/rules/warnings'
import type { LocalEntry } from '@/features/sync/local-entry'
import { buildEntry } from './form/build-entry'
import type { FormValues } from './form/form-values'
import { findBlockingViolations, type SubmitAction } from './form/validate-form'
import { useFormContext } from './use-form-context'

/** Resolves to the stored entry, or to undefined if the user has been shown why there is none. */
export type SubmitEntry = (
  values: FormValues,
  action: SubmitAction,
  baseVersion: number,
) => Promise<LocalEntry | undefined>

export function useSubmitEntry(
  onBlocked: (violations: Violation[], action: SubmitAction) => void,
): SubmitEntry {
  const { t } = useTranslation('editor')
  const { entryStore, activityQueue } = useAccount()
  const context = useFormContext()
  const { isReady, releaseEdits } = useRelease()
  const showToast = useToast()

  return async (values, action, baseVersion) => {
    if (action === 'release' && !isReady) {
      showToast({ message: t('toasts.codesNotReady'), tone: 'error' })
      return undefined
    }
    const violations = findBlockingViolations(values, action, context)
    if (violations.length > 0) {
      onBlocked(violations, action)
      return undefined
    }

    const entry = buildEntry(values, context)
    // Without the code lists, only the labels that the entry already has can name its codes.
    const storedLabels = isReady ? undefined : entryStore.getEntry(entry.id)?.labels
    const edit = {
      entry,
      baseVersion,
      isDurationUnedited: values.kind === 'time' && values.duration.source === 'stored',
      labels: { ...storedLabels, ...buildCodeLabels(entry, context.codes) },
    }

    if (action === 'release') {
      const warnings = findWarnings(entry, context.codes.getClient(entry.clientId), context.entries)
      const queuedCount = await releaseEdits([{ ...edit, warnings }])
      if (queuedCount === 0) return undefined
    } else {
      await entryStore.saveEntry(edit)
      activityQueue.recordEvent('entry_saved')
    }
    return entryStore.getEntry(entry.id)
  }
}
