import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { ButtonRow } from '@/components/ui/button-row'
import { useEditor } from './editor-context'
import type { EditorMode } from './editor-mode'
import { EditorTotal } from './editor-total'
import type { EditorActions } from './use-editor-actions'

interface EditorFooterProps {
  mode: EditorMode
  actions: EditorActions
}

export function EditorFooter({ mode, actions }: EditorFooterProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'actions' })
  const hasConflict = Boolean(useEditor().entry?.conflict)

  return (
    <>
      <EditorTotal />
      {mode === 'editable' && (
        <ButtonRow>
          <Button label={t('saveDraft')} variant="secondary" onPress={() => actions.saveDraft()} />
          <Button label={t('release')} onPress={actions.releaseEntry} isDisabled={hasConflict} />
        </ButtonRow>
      )}
      {mode === 'locked' && (
        <ButtonRow>
          <Button
            label={t('duplicate')}
            icon="copy-outline"
            variant="secondary"
            onPress={actions.duplicateEntry}
          />
          <Button
            label={t('startTimer')}
            icon="play"
            variant="secondary"
            onPress={actions.startTimer}
          />
        </ButtonRow>
      )}
      {mode === 'detached' && (
        <Button label={t('saveAsNew')} onPress={() => actions.saveAsNewDraft()} />
      )}
    </>
  )
}
