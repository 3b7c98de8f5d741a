import { router } from 'expo-router'
import { useEffect, useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { useIsReadOnly, useTimers } from '@/features/account/account-hooks'
import { CodeLoadingNotice } from '@/features/codes/picker/code-loading-notice'
import { getEntryHref } from '@/features/editor/entry-routes'
import { useRelease } from '@/features/rules/use-release'
import { sortNewestFirst } from '../day-groups'
import { useReopeningSheet } from '../use-reopening-sheet'
import { ReleaseDetails } from './release-details'
import { summarizeRelease, type ReleaseSummary } from './release-summary'
import { useReleaseDrafts } from './use-release-drafts'

interface ReleaseSheetProps {
  entryIds: readonly string[]
  onClose(): void
  onReleased?(): void
}

/**
 * Shows what a release would send to billing, and releases the valid entries on confirmation.
 * It is hidden while one of its entries is open in the editor, and is shown again afterwards.
 */
export function ReleaseSheet({ entryIds, onClose, onReleased }: ReleaseSheetProps): ReactElement {
  const { t } = useTranslation('entries')
  const { isReady, checkEntries, releaseEntries } = useRelease()
  const timers = useTimers()
  const isReadOnly = useIsReadOnly()
  const { isShown, removeSheet } = useReopeningSheet(onClose)
  const drafts = useReleaseDrafts(entryIds, isShown)
  // Each entry stops being a draft as it is queued, so the confirmed summary is kept on screen.
  const [confirmedSummary, setConfirmedSummary] = useState<ReleaseSummary | null>(null)

  const summary = useMemo(() => {
    if (confirmedSummary) return confirmedSummary
    return summarizeRelease(isReady ? checkEntries(sortNewestFirst(drafts)) : [], timers)
  }, [confirmedSummary, drafts, timers, isReady, checkEntries])

  const validCount = summary.validChecks.length
  const totalCount = validCount + summary.invalidChecks.length

  function getState(): 'checking' | 'empty' | 'noneValid' | 'someValid' | 'allValid' {
    if (!isReady) return 'checking'
    if (totalCount === 0) return 'empty'
    if (validCount === 0) return 'noneValid'
    return validCount < totalCount ? 'someValid' : 'allValid'
  }

  async function releaseValidEntries(): Promise<void> {
    setConfirmedSummary(summary)
    const queuedCount = await releaseEntries(summary.validChecks)
    if (queuedCount < validCount) {
      setConfirmedSummary(null)
      return
    }
    onClose()
    onReleased?.()
  }

  const state = getState()
  // The editor released or deleted the last draft.
  useEffect(() => {
    if (!isShown && state === 'empty') removeSheet()
  }, [isShown, state, removeSheet])

  return (
    <ConfirmSheet
      isOpen={isShown}
      title={t(`release.${state}.title`, { count: totalCount, validCount })}
      description={t(`release.${state}.description`, { count: totalCount })}
      confirmLabel={t('actions.release')}
      isConfirmDisabled={validCount === 0 || isReadOnly}
      isLoading={confirmedSummary !== null}
      onConfirm={releaseValidEntries}
      onClose={onClose}
    >
      {isReady ? (
        <ReleaseDetails
          summary={summary}
          onOpenEntry={(entry) => router.navigate(getEntryHref(entry))}
        />
      ) : (
        <CodeLoadingNotice />
      )}
    </ConfirmSheet>
  )
}
