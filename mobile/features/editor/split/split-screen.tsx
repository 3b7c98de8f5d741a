import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/data/empty-state'
import { LoadingState } from '@/components/data/loading-state'
import { Screen } from '@/components/layout/screen'
import { useEntry, useFirmSettings, useIsReadOnly } from '@/features/account/account-hooks'
import { useCodes } from '@/features/codes/use-codes'
import { checkLockDate } from '@/features/rules/validate-release'
import { useFrozenValue } from '@/lib/use-frozen-value'
import { useGoBack } from '@/lib/use-go-back'
import { SplitForm } from './split-form'
import { useContentRevision } from './use-content-revision'

export function SplitScreen(): ReactElement {
  const { t } = useTranslation('editor')
  const { id } = useLocalSearchParams<{ id: string }>()
  const goBack = useGoBack()
  const { isReady } = useCodes()
  const firm = useFirmSettings()
  const isLicenceLapsed = useIsReadOnly()
  // The split's own writes shorten the entry. Ignoring them lets a retry repeat the same plan.
  const [isConfirmed, setIsConfirmed] = useState(false)
  const entry = useFrozenValue(useEntry(id), isConfirmed)
  const contentRevision = useContentRevision(entry)
  // A rejected entry is exempt from `lockDate`, but the drafts split from it would not be.
  const wouldLockDrafts =
    entry?.wasRejected && checkLockDate(entry.date, { firm, wasRejected: false }) !== null
  const canSplit =
    entry?.kind === 'time' &&
    entry.isEditable &&
    entry.durationMinutes &&
    !isLicenceLapsed &&
    !wouldLockDrafts

  function getUnavailableMessage(): string {
    if (isLicenceLapsed) return t('notices.unlicensed')
    if (entry?.conflict) return t('split.conflict')
    return t(wouldLockDrafts ? 'split.dateLocked' : 'split.unavailable')
  }

  if (canSplit && isReady) {
    return (
      <SplitForm
        // A change from elsewhere starts a new plan, since the old one would not add up.
        key={contentRevision}
        original={entry}
        onConfirm={() => setIsConfirmed(true)}
        onAbort={() => setIsConfirmed(false)}
      />
    )
  }
  return (
    <Screen title={t('split.title')} onBack={goBack}>
      {canSplit ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="cut-outline"
          message={getUnavailableMessage()}
          action={{ label: t('missing.action'), onPress: goBack }}
        />
      )}
    </Screen>
  )
}
