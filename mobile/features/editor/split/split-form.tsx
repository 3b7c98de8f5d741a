import { useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ErrorState } from '@/components/data/error-state'
import { TotalsStrip } from '@/components/data/totals-strip'
import { Screen } from '@/components/layout/screen'
import { Button } from '@/components/ui/button'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { LinkButton } from '@/components/ui/link-button'
import { useToast } from '@/components/ui/toast'
import { useExclusiveAction } from '@/components/ui/use-exclusive-action'
import { useAccount } from '@/features/account/account-context'
import { buildCodeLabels } from '@/features/codes/code-labels'
import { useValueLabels } from '@/features/entries/use-value-labels'
import { getEntryMinutes, sumMinutes } from '@/features/rules/day-totals'
import { formatHours } from '@/features/rules/hours'
import type { LocalTimeEntry } from '@/features/sync/local-entry'
import { useFormatters } from '@/lib/use-formatters'
import { useGoBack } from '@/lib/use-go-back'
import { useServices } from '@/services/services-context'
import type { TimeFormValues } from '../form/form-values'
import { useBlockedNavigation } from '../use-blocked-navigation'
import { useFormContext } from '../use-form-context'
import { SplitPartCard } from './split-part-card'
import {
  addPart,
  changePartMatter,
  divideHoursEvenly,
  MAX_PART_COUNT,
  MIN_PART_COUNT,
  planSplit,
  proposeParts,
} from './split-plan'
import { isSplitCommitted, storeSplit } from './store-split'

interface SplitFormProps {
  original: LocalTimeEntry
  /** Called before the first write. */
  onConfirm: () => void
  /** Called if `original` is out of date, or if a write fails before the commit point. */
  onAbort: () => void
}

export function SplitForm({ original, onConfirm, onAbort }: SplitFormProps): ReactElement {
  const { t } = useTranslation('editor')
  const { formatShortDate } = useFormatters()
  const { formatDuration } = useValueLabels()
  const router = useRouter()
  const goBack = useGoBack()
  const account = useAccount()
  const showToast = useToast()
  const { isLeaving, runAction } = useExclusiveAction()
  const context = { ...useFormContext(), original, createId: useServices().crypto.createUuid }
  const [proposedParts] = useState(() => proposeParts(context))
  const [parts, setParts] = useState(proposedParts)
  const [isPartiallyStored, setIsPartiallyStored] = useState(false)
  const { resumeNavigation, cancelNavigation } = useBlockedNavigation(
    parts !== proposedParts && !isLeaving && !isPartiallyStored,
  )

  const plan = planSplit(parts, context)
  const entries = plan.map((part) => part.entry)
  const hours = formatHours(getEntryMinutes(original))
  const totalMinutes = sumMinutes(entries)
  const total = { label: getTotalLabel(), value: formatDuration(totalMinutes) }

  function getTotalLabel(): string {
    // The last entry's own error can be scrolled out of view.
    if (sumMinutes(entries.slice(-1)) === 0) return t('split.overAllocated', { hours })
    return formatHours(totalMinutes) === hours
      ? t('split.total')
      : t('split.changedTotal', { hours })
  }

  function replacePart(values: TimeFormValues): void {
    setParts(parts.map((other) => (other.id === values.id ? values : other)))
  }

  async function confirmSplit(): Promise<(() => void) | void> {
    const drafts = entries.map((entry) => ({
      entry,
      labels: buildCodeLabels(entry, context.codes),
    }))
    onConfirm()
    const isStored = await storeSplit(account, original, drafts).catch((error: unknown) => {
      // After an earlier commit, a pull can change the original so that it matches no draft.
      const isCommitted = isPartiallyStored || isSplitCommitted(account.entryStore, drafts)
      setIsPartiallyStored(isCommitted)
      if (!isCommitted) onAbort()
      throw error
    })
    if (!isStored) {
      showToast({ message: t('split.stale'), tone: 'error' })
      onAbort()
      return
    }
    account.activityQueue.recordEvent('entry_split')
    showToast({ message: t('split.done', { count: drafts.length }) })
    // Closes the original's editor as well, which is the screen beneath this one.
    return () => router.dismiss(2)
  }

  // After the commit point, the plan can be neither edited nor discarded.
  if (isPartiallyStored) {
    return (
      <Screen title={t('split.title')} onBack={goBack}>
        <ErrorState
          title={t('split.partialTitle')}
          message={t('split.partialMessage')}
          onRetry={() => void runAction(confirmSplit)}
        />
      </Screen>
    )
  }

  return (
    <Screen
      title={t('split.title')}
      subtitle={t('split.subtitle', { hours, date: formatShortDate(original.date) })}
      onBack={goBack}
      headerAction={
        <LinkButton
          label={t('split.divideEvenly')}
          onPress={() => setParts(divideHoursEvenly(parts, context))}
        />
      }
      footer={
        <>
          <TotalsStrip totals={[total]} />
          <Button
            label={t('split.confirm', { count: parts.length })}
            isDisabled={plan.some((part) => part.violations.length > 0)}
            onPress={() => void runAction(confirmSplit)}
          />
        </>
      }
    >
      {plan.map((part, index) => (
        <SplitPartCard
          key={part.entry.id}
          part={part}
          partNumber={index + 1}
          isLast={index === parts.length - 1}
          onChange={replacePart}
          onChangeMatter={(matterId) =>
            replacePart(changePartMatter(part.values, matterId, context))
          }
          onRemove={
            index > 0 && parts.length > MIN_PART_COUNT
              ? () => setParts(parts.filter(({ id }) => id !== part.entry.id))
              : undefined
          }
        />
      ))}
      {parts.length < MAX_PART_COUNT && (
        <Button
          label={t('split.addPart')}
          icon="add"
          variant="secondary"
          onPress={() => setParts(addPart(parts, context))}
        />
      )}
      <ConfirmSheet
        isOpen={resumeNavigation !== null && !isLeaving}
        onClose={cancelNavigation}
        title={t('split.leaveTitle')}
        description={t('split.leaveDescription')}
        cancelLabel={t('leave.keepEditing')}
        confirmLabel={t('leave.discard')}
        isDestructive
        onConfirm={() => void runAction(async () => resumeNavigation ?? undefined)}
      />
    </Screen>
  )
}
