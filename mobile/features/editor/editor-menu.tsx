import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { RowAction } from '@/components/ui/action'
import { ActionSheet } from '@/components/ui/action-sheet'
import { IconButton } from '@/components/ui/icon-button'
import { LinkButton } from '@/components/ui/link-button'
import { useCodes } from '@/features/codes/use-codes'
import { isEditableDraft } from '@/features/rules/entry-state'
import { useEditor, useFormSelector } from './editor-context'
import { isDurationEmpty } from './form/duration-input'
import { hasContent } from './form/new-values'
import type { EditorActions } from './use-editor-actions'

/** The header's actions on an editable entry. Each one in the sheet saves the form first. */
export function EditorMenu({ actions }: { actions: EditorActions }): ReactElement {
  const { t } = useTranslation(['editor', 'common'])
  const { entry } = useEditor()
  const codes = useCodes()
  const [isOpen, setIsOpen] = useState(false)
  const isTime = useFormSelector((values) => values.kind === 'time')
  const hasHours = useFormSelector(
    (values) => values.kind === 'time' && !isDurationEmpty(values.duration),
  )
  const isDraft = entry !== undefined && isEditableDraft(entry)
  // Repeating a new entry saves it first, which without content would store an empty draft.
  const canRepeat = useFormSelector((values) => entry !== undefined || hasContent(values, codes))
  // A separate timer would leave a draft without hours behind.
  const timerAction =
    isTime && !hasHours
      ? { hint: t('common:actionHints.continue'), onPress: actions.continueDraft }
      : { hint: t('common:actionHints.startTimer'), onPress: actions.startTimer }

  const sheetActions: RowAction[] = [
    {
      label: t('actions.saveAndNew'),
      icon: 'add-circle-outline',
      onPress: actions.saveAndOpenNewEntry,
    },
  ]
  if (hasHours && isDraft) {
    sheetActions.push({
      label: t('actions.continue'),
      icon: 'play-forward-outline',
      hint: t('common:actionHints.continue'),
      onPress: actions.continueDraft,
    })
  }
  if (isTime || canRepeat) {
    sheetActions.push({ label: t('actions.startTimer'), icon: 'play-outline', ...timerAction })
  }
  if (canRepeat) {
    sheetActions.push({
      label: t('actions.duplicate'),
      icon: 'copy-outline',
      onPress: actions.duplicateEntry,
    })
  }
  if (hasHours) {
    sheetActions.push({
      label: t('actions.split'),
      icon: 'cut-outline',
      onPress: actions.splitDraft,
    })
  }

  return (
    <View className="-mr-2.5 flex-row items-center gap-3">
      {isDraft && (
        <LinkButton label={t('common:delete')} color="destructive" onPress={actions.deleteDraft} />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('actions.more')}
        color="foreground"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('actions.more')}
        description={t('actions.moreDescription')}
        actions={sheetActions}
      />
    </View>
  )
}
