import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/layout/screen'
import { TextField } from '@/components/ui/text-field'
import { useIsReadOnly } from '@/features/account/account-hooks'
import { ClientField } from '@/features/codes/client-field'
import { MatterField } from '@/features/codes/matter-field'
import { MAX_TEXT_LENGTH } from '@/features/rules/limits'
import type { LocalTimer } from '@/features/sync/timer-store'
import { useFormatters } from '@/lib/use-formatters'
import { useGoBack } from '@/lib/use-go-back'
import { useServices } from '@/services/services-context'
import { hasStarted } from '../timer-transitions'
import { useContinuedDraft } from '../use-continued-draft'
import { DiscardTimerButton } from './discard-timer-button'
import { EndedTimerState } from './ended-timer-state'
import { TimerControls } from './timer-controls'
import { TimerDial } from './timer-dial'
import { TimerNotice } from './timer-notice'
import { useTimerEditor } from './use-timer-editor'

/** Shows the timer `id`, or a new timer if `id` is omitted. */
export function TimerScreen({ id }: { id?: string }): ReactElement {
  const { t } = useTranslation('timers')
  const { formatTime } = useFormatters()
  const goBack = useGoBack()
  const { crypto } = useServices()
  const [timerId] = useState(() => id ?? crypto.createUuid())
  const editor = useTimerEditor(timerId, id === undefined)
  const { timer } = editor
  const isReadOnly = useIsReadOnly()
  const continuedDraft = useContinuedDraft(timer)

  function describeState(shownTimer: LocalTimer): string {
    const { startedAt, accumulatedSeconds } = shownTimer
    if (!startedAt) return t(hasStarted(shownTimer) ? 'status.paused' : 'status.notStarted')
    const time = formatTime(new Date(startedAt))
    return t(accumulatedSeconds === 0 ? 'status.started' : 'status.runningSince', { time })
  }

  if (!timer) {
    return (
      <Screen title={t('title')} onBack={goBack}>
        <EndedTimerState timerId={timerId} />
      </Screen>
    )
  }

  const { clientId, matterId, labels } = continuedDraft ?? timer
  const areCodesLocked = isReadOnly || continuedDraft !== undefined

  return (
    <Screen
      title={t('title')}
      subtitle={describeState(timer)}
      onBack={goBack}
      headerAction={
        editor.isStored &&
        !isReadOnly && <DiscardTimerButton timer={timer} onDiscard={editor.discardTimer} />
      }
      footer={<TimerControls timer={timer} editor={editor} isReadOnly={isReadOnly} />}
    >
      <TimerNotice timer={timer} isReadOnly={isReadOnly} />
      <TimerDial
        timer={timer}
        clientId={clientId}
        isReadOnly={isReadOnly}
        onAdjust={editor.adjustTimer}
        onSetElapsedTime={editor.setElapsedTime}
      />
      <ClientField
        value={clientId}
        labels={labels}
        onChange={(selectedId) => editor.changeCodes({ clientId: selectedId })}
        isReadOnly={areCodesLocked}
      />
      <MatterField
        value={matterId}
        clientId={clientId}
        labels={labels}
        onChange={(selectedId) => editor.changeCodes({ matterId: selectedId })}
        onStartTimer={editor.startOnMatter}
        isReadOnly={areCodesLocked}
      />
      <TextField
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        value={editor.note}
        onChangeText={editor.changeNote}
        maxLength={MAX_TEXT_LENGTH}
        multiline
        isReadOnly={isReadOnly}
      />
    </Screen>
  )
}
