import { useLocalSearchParams } from 'expo-router'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/data/empty-state'
import { LoadingState } from '@/components/data/loading-state'
import { Screen } from '@/components/layout/screen'
import { Banner } from '@/components/ui/banner'
import { useToast } from '@/components/ui/toast'
import { useExclusiveAction, type ExclusiveAction } from '@/components/ui/use-exclusive-action'
import { useReportSaveFailure } from '@/components/ui/use-report-save-failure'
import { useAccount } from '@/features/account/account-context'
import { useEntries, useEntry, useIsReadOnly } from '@/features/account/account-hooks'
import { useCodes } from '@/features/codes/use-codes'
import { completePendingSplit } from '@/features/editor/split/store-split'
import { useFrozenValue } from '@/lib/use-frozen-value'
import { useGoBack } from '@/lib/use-go-back'
import type { EntryConflict, LocalEntry } from '../local-entry'
import { ChoiceFooter, OfferFooter } from './conflict-footers'
import { ConflictSummary } from './conflict-summary'
import { DuplicateTimeWarning } from './duplicate-time-warning'
import { MergedDurationNotice } from './merged-duration-notice'
import { SameTimerEntryList } from './same-timer-entry-list'
import { SplitDraftList } from './split-draft-list'
import { SplitOriginalNotice } from './split-original-notice'
import { UndoneReleaseWarning } from './undone-release-warning'
import { useRoundedConflict } from './use-rounded-conflict'
import { VersionList, type Side } from './version-list'

export function ConflictScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const action = useExclusiveAction()
  // The conflict stays on screen while the screen closes after the user's choice.
  const entry = useFrozenValue(useEntry(id), action.isBusy)
  const { isReady, loadFailed } = useCodes()
  if (!entry?.conflict) return <ResolvedConflict />
  // Additional time needs the client's rounding unit and the matter's `billable`.
  if (entry.conflict.kind === 'additional_time' && !isReady && !loadFailed) return <LoadingOffer />

  // A newer server version clears the selection, so the user never confirms unseen content.
  const key = entry.conflict.serverVersion?.version
  return <OpenConflict key={key} entry={entry} storedConflict={entry.conflict} action={action} />
}

interface OpenConflictProps {
  entry: LocalEntry
  storedConflict: EntryConflict
  action: ExclusiveAction
}

function OpenConflict({ entry, storedConflict, action }: OpenConflictProps): ReactElement {
  const { t } = useTranslation('sync')
  const { storage, entryStore, activityQueue } = useAccount()
  const isReadOnly = useIsReadOnly()
  const showToast = useToast()
  const reportSaveFailure = useReportSaveFailure()
  const goBack = useGoBack()
  const conflict = useRoundedConflict(storedConflict)
  const splitDraftIds = entryStore.listSplitDraftIds(entry.id)
  const splitDrafts = useEntries().filter(({ id }) => splitDraftIds.includes(id))
  const [selectedSide, setSelectedSide] = useState<Side | null>(null)
  const isReleased = conflict.serverVersion?.status === 'released'
  const isChoice = conflict.serverVersion !== null && !isReleased
  const isAlreadyRecorded = isReleased || conflict.kind === 'timer_already_recorded'
  const offerTitle = conflict.kind === 'additional_time' ? 'additionalTime' : 'offer'

  // The warnings and lists include only the stored parts of an interrupted split.
  useEffect(() => {
    completePendingSplit({ storage, entryStore }).catch(reportSaveFailure)
  }, [storage, entryStore, reportSaveFailure])

  function keepVersion(keep: Side, toastMessage: string): Promise<void> {
    return action.runAction(async () => {
      // The parts of an interrupted split must exist to be kept or discarded with their original.
      await completePendingSplit({ storage, entryStore })
      await entryStore.resolveConflict(entry, { keep, entry: conflict.phoneVersion })
      activityQueue.recordEvent('conflict_resolved')
      showToast({ message: toastMessage })
      return goBack
    })
  }

  const footer = isChoice ? (
    <ChoiceFooter selectedSide={selectedSide} isBusy={action.isBusy} onKeep={keepVersion} />
  ) : (
    <OfferFooter
      isAlreadyRecorded={isAlreadyRecorded}
      isBusy={action.isBusy}
      onKeep={keepVersion}
    />
  )

  return (
    <Screen
      title={t(`title.${isChoice ? 'choice' : offerTitle}`)}
      subtitle={entry.labels.matterName}
      onBack={goBack}
      footer={isReadOnly ? null : footer}
    >
      {isReadOnly && <Banner icon="lock-closed-outline" message={t('readOnly')} />}
      <ConflictSummary kind={conflict.kind} />
      <UndoneReleaseWarning conflict={conflict} splitDrafts={splitDrafts} />
      <MergedDurationNotice entry={entry} />
      <DuplicateTimeWarning conflict={conflict} splitDrafts={splitDrafts} />
      <SplitOriginalNotice entry={entry} />
      <SplitDraftList drafts={splitDrafts} />
      <VersionList
        conflict={conflict}
        selectedSide={selectedSide}
        onSelect={isChoice && !isReadOnly ? setSelectedSide : undefined}
      />
      <SameTimerEntryList entry={entry} />
    </Screen>
  )
}

function LoadingOffer(): ReactElement {
  const { t } = useTranslation('sync')
  const goBack = useGoBack()

  return (
    <Screen title={t('title.additionalTime')} onBack={goBack}>
      <LoadingState />
    </Screen>
  )
}

function ResolvedConflict(): ReactElement {
  const { t } = useTranslation('sync')
  const goBack = useGoBack()

  return (
    <Screen title={t('title.offer')} onBack={goBack}>
      <EmptyState
        icon="checkmark-circle-outline"
        title={t('resolved.title')}
        message={t('resolved.message')}
        action={{ label: t('resolved.action'), onPress: goBack }}
      />
    </Screen>
  )
}
