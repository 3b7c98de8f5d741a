import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { ButtonRow } from '@/components/ui/button-row'
import type { EditorMode } from './editor-mode'
import { EditorTotal } from './editor-total'
import type { EditorActions } from './use-editor-actions'

interface EditorFooterProps {
  mode: EditorMode
  actions: EditorActions
  /** False while another version of the entry would make the server refuse the release. */
  canRelease: boolean
}

export function EditorFooter({ mode, actions, canRelease }: EditorFooterProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'actions' })

  return (
    <>
      <EditorTotal />
      {mode === 'editable' && (
        <ButtonRow>
          <Button label={t('saveDraft')} variant="secondary" onPress={() => actions.saveDraft()} />
          <Button label={t('release')} onPress={actions.releaseEntry} isDisabled={!canRelease} />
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
