import { useMemo } from 'react'
import { useAccount } from '@/features/account/account-context'
import { useRequirementContext } from '@/features/entries/use-requirement-context'
import { checkReleases, isReleasable } from '@/features/rules/check-release'
import { isEditableDraft } from '@/features/rules/entry-state'
import type { LocalEntry } from '@/features/sync/local-entry'
import { useObservable } from '@/lib/use-observable'

/**
 * Counts the drafts in `dayEntries` that pass the release rules. A draft whose codes are not loaded
 * does not pass. No rule compares entries of different dates, so no other entry is read.
 */
export function useReleasableCount(dayEntries: readonly LocalEntry[]): number {
  const receiptStatuses = useObservable(useAccount().receiptStore)
  const requirementContext = useRequirementContext()

  return useMemo(() => {
    const context = { ...requirementContext, receiptStatuses, entries: dayEntries }
    return checkReleases(dayEntries.filter(isEditableDraft), context).filter(isReleasable).length
  }, [dayEntries, receiptStatuses, requirementContext])
}
