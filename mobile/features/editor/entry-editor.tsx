import { useSelector } from '@tanstack/react-form'
import isDeepEqual from 'fast-deep-equal'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'
import { Screen } from '@/components/layout/screen'
import { useToast } from '@/components/ui/toast'
import { useExclusiveAction } from '@/components/ui/use-exclusive-action'
import { useIsReadOnly } from '@/features/account/account-hooks'
import { useEntryIncludingArchive } from '@/features/entries/archive/use-entry-including-archive'
import type { PickerStatus } from '@/features/receipts/use-attach-photos'
import { getDisplayStatus, isEntryLocked } from '@/features/rules/entry-state'
import { useFrozenValue } from '@/lib/use-frozen-value'
import { useGoBack } from '@/lib/use-go-back'
import { useServices } from '@/services/services-context'
import { EditorContext } from './editor-context'
import { EditorFooter } from './editor-footer'
import { EditorMenu } from './editor-menu'
import { getEditorMode } from './editor-mode'
import { EditorNotice } from './editor-notice'
import { ExpenseFields } from './fields/expense-fields'
import { TimeFields } from './fields/time-fields'
import { MissingEntryScreen } from './missing-entry-screen'
import { UnsavedChangesGuard } from './unsaved-changes-guard'
import type { FormSnapshot } from './unsaved-form-store'
import { useEditorActions } from './use-editor-actions'
import { getFieldName, useEntryForm } from './use-entry-form'
import { useErrorScroll } from './use-error-scroll'
import { useFormBase } from './use-form-base'
import { useSubmitEntry } from './use-submit-entry'

/** The time and expense editor. Each field subscribes to the form, so typing renders nothing here. */
export function EntryEditor({ snapshot }: { snapshot: FormSnapshot }): ReactElement {
  const { t } = useTranslation(['editor', 'common'])
  const { id, kind } = snapshot.values
  const goBack = useGoBack()
  const showToast = useToast()
  const { crypto } = useServices()
  const isLicenceLapsed = useIsReadOnly()
  const { isBusy, isLeaving, runAction } = useExclusiveAction()
  // The editor's own write must not look like a change from elsewhere while the screen closes.
  const entry = useFrozenValue(useEntryIncludingArchive(id), isBusy)
  const [newDraftId] = useState(() => snapshot.newDraftId ?? crypto.createUuid())
  const isLockedOrDeleted = entry ? isEntryLocked(entry) : snapshot.base.version !== null
  const draftId = isLockedOrDeleted ? newDraftId : id

  const [showsMissingValues, setShowsMissingValues] = useState(entry !== undefined)
  const [pickerStatus, setPickerStatus] = useState<PickerStatus>(
    snapshot.isPickerOpen ? 'interrupted' : 'closed',
  )
  const form = useEntryForm(snapshot.values, draftId, showsMissingValues)
  const { base, isOutdated: isBaseOutdated, loadEntry } = useFormBase(form, snapshot.base, entry)
  const { scrollViewRef, setFieldOffset, scrollToFirstField } = useErrorScroll()
  const submitEntry = useSubmitEntry((violations, action) => {
    // A read-only field shows no error.
    if (isLicenceLapsed) return showToast({ message: t('invalidWhileReadOnly'), tone: 'error' })
    if (action === 'release') setShowsMissingValues(true)
    scrollToFirstField(violations.map(getFieldName))
    // A field announces its error only when the error first appears.
    AccessibilityInfo.announceForAccessibility(t('invalidFields', { count: violations.length }))
  })
  const actions = useEditorActions({
    form,
    base,
    entry,
    newDraftId,
    submitEntry,
    loadEntry,
    runAction,
  })

  const currentMode = useSelector(form.store, ({ values }) =>
    getEditorMode({
      entry,
      isNew: base.version === null,
      hasChanges: !isDeepEqual(values, base.values),
      isLicenceLapsed,
    }),
  )
  // An action can advance `base` past the frozen `entry`, so comparisons of the two are frozen too.
  const mode = useFrozenValue(currentMode, isBusy)
  const isOutdated = useFrozenValue(isBaseOutdated, isBusy)
  const isReadOnly = mode === 'locked' || mode === 'unlicensed'
  const editor = useMemo(
    () => ({ form, entry, draftId, isReadOnly, setFieldOffset }),
    [form, entry, draftId, isReadOnly, setFieldOffset],
  )

  function getSubtitle(): string {
    if (!entry) return t('subtitle.new')
    const status = t(`common:status.${getDisplayStatus(entry)}`)
    return entry.kind === 'time' && entry.timerId ? t('subtitle.fromTimer', { status }) : status
  }

  const notice = (
    <EditorNotice
      mode={mode}
      isOutdated={isOutdated}
      isRestored={base === snapshot.base && !isDeepEqual(snapshot.values, base.values)}
      onLoadEntry={loadEntry}
      onOpenConflict={actions.openConflict}
    />
  )

  return (
    <EditorContext value={editor}>
      {mode === 'missing' ? (
        <MissingEntryScreen kind={kind} />
      ) : (
        <Screen
          title={t(`title.${kind}`)}
          subtitle={getSubtitle()}
          onBack={goBack}
          headerAction={mode === 'editable' && <EditorMenu actions={actions} />}
          footer={
            <EditorFooter
              mode={mode}
              actions={actions}
              canRelease={!isOutdated && !entry?.conflict}
            />
          }
          scrollViewRef={scrollViewRef}
          // Save and new confirms the save in the next editor.
          keepsConfirmation={snapshot.base.version === null}
        >
          {/* Without a notice, this height keeps the target of Start / end inside the scroll view. */}
          {kind === 'time' ? <View className="min-h-1 gap-3">{notice}</View> : notice}
          {kind === 'time' ? (
            <TimeFields onSplit={mode === 'editable' ? actions.splitDraft : undefined} />
          ) : (
            <ExpenseFields pickerState={{ status: pickerStatus, setStatus: setPickerStatus }} />
          )}
        </Screen>
      )}
      <UnsavedChangesGuard
        base={base}
        newDraftId={newDraftId}
        isLeaving={isLeaving}
        isPickerOpen={pickerStatus === 'open'}
        saveLabel={t(mode === 'detached' ? 'actions.saveAsNew' : 'common:save')}
        onSave={mode === 'detached' ? actions.saveAsNewDraft : actions.saveDraft}
        onDiscard={actions.discardChanges}
      />
    </EditorContext>
  )
}
