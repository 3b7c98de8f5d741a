import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useToast } from '@/components/ui/toast'
import { useReportSaveFailure } from '@/components/ui/use-report-save-failure'
import { useAccount } from '@/features/account/account-context'
import { useCodes } from '@/features/codes/use-codes'
import { convertToEdit, type EntryEdit } from '@/features/sync/entry-store'
import type { LocalEntry } from '@/features/sync/local-entry'
import { useServices } from '@/services/services-context'
import { checkReleases, isReleasable, type ReleaseCheck } from './check-release'
import { useRuleContext } from './use-rule-context'

interface Release {
  /** False until the code lists are loaded. Before that, every code is reported as unknown. */
  isReady: boolean
  checkEntries: (entries: readonly LocalEntry[]) => ReleaseCheck[]
  /** Queues the checks without violations, and returns their count, or 0 on a failure. */
  releaseEntries: (checks: readonly ReleaseCheck[]) => Promise<number>
  /** Queues edits that the caller has validated, and returns their count, or 0 on a failure. */
  releaseEdits: (edits: readonly EntryEdit[]) => Promise<number>
}

/** Checks and releases entries. A toast reports the result, so a release never rejects. */
export function useRelease(): Release {
  const { t } = useTranslation('rules')
  const { entryStore, activityQueue, syncEngine } = useAccount()
  const { haptics } = useServices()
  const reportSaveFailure = useReportSaveFailure()
  const showToast = useToast()
  const context = useRuleContext()
  const { isReady } = useCodes()
  const checkEntries = useCallback(
    (entries: readonly LocalEntry[]) => checkReleases(entries, context),
    [context],
  )

  async function releaseEdits(edits: readonly EntryEdit[]): Promise<number> {
    const count = edits.length
    if (count === 0) return 0
    try {
      await entryStore.releaseEntries(edits)
    } catch (error) {
      reportSaveFailure(error)
      return 0
    }

    activityQueue.recordEvent('entry_released', count)
    const { isOffline, needsSignIn } = syncEngine.status.getSnapshot()
    haptics.playSuccess()
    showToast({
      message: t(isOffline || needsSignIn ? 'release.queued' : 'release.sent', { count }),
    })
    return count
  }

  function releaseEntries(checks: readonly ReleaseCheck[]): Promise<number> {
    const validChecks = checks.filter(isReleasable)
    return releaseEdits(
      validChecks.map(({ entry, warnings }) => ({
        ...convertToEdit(entry),
        warnings,
        isDurationUnedited: true,
      })),
    )
  }

  return { isReady, checkEntries, releaseEntries, releaseEdits }
}
