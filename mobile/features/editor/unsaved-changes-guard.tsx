import isDeepEqual from 'fast-deep-equal'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { useAccount } from '@/features/account/account-context'
import { useServices } from '@/services/services-context'
import { useFormSelector } from './editor-context'
import type { FormBase } from './unsaved-form-store'
import { useBlockedNavigation } from './use-blocked-navigation'

type LeaveHandler = (navigate: () => void) => void

interface UnsavedChangesGuardProps {
  base: FormBase
  newDraftId: string
  /** Whether the input has been saved or discarded, and the screen is closing. */
  isLeaving: boolean
  /** Android can destroy the app while a picker is open, so an unchanged form is stored then too. */
  isPickerOpen: boolean
  saveLabel: string
  onSave: LeaveHandler
  onDiscard: LeaveHandler
}

/** Protects unsaved input: it stores every change, and asks before the user leaves the screen. */
export function UnsavedChangesGuard({
  base,
  newDraftId,
  isLeaving,
  isPickerOpen,
  saveLabel,
  onSave,
  onDiscard,
}: UnsavedChangesGuardProps): ReactElement {
  const { t } = useTranslation('editor')
  const { unsavedFormStore } = useAccount()
  const { crashReporter } = useServices()
  const values = useFormSelector((formValues) => formValues)
  const hasChanges = !isLeaving && !isDeepEqual(values, base.values)
  const { resumeNavigation, cancelNavigation } = useBlockedNavigation(hasChanges)

  useEffect(() => {
    const write =
      hasChanges || (isPickerOpen && !isLeaving)
        ? unsavedFormStore.saveForm({ base, values, isPickerOpen, newDraftId })
        : unsavedFormStore.deleteForm(values.id)
    write.catch(crashReporter.recordError)
  }, [
    base,
    crashReporter,
    hasChanges,
    isLeaving,
    isPickerOpen,
    newDraftId,
    unsavedFormStore,
    values,
  ])

  function resolveLeavePrompt(handleLeave: LeaveHandler): void {
    cancelNavigation()
    if (resumeNavigation) handleLeave(resumeNavigation)
  }

  return (
    <ConfirmSheet
      isOpen={resumeNavigation !== null && hasChanges}
      onClose={cancelNavigation}
      title={t('leave.title')}
      description={t('leave.description')}
      cancelLabel={t('leave.keepEditing')}
      confirmLabel={saveLabel}
      onConfirm={() => resolveLeavePrompt(onSave)}
      alternative={{ label: t('leave.discard'), onPress: () => resolveLeavePrompt(onDiscard) }}
    />
  )
}
