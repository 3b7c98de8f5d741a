import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useDebounce } from 'use-debounce'
import { Button } from '@/components/ui/button'
import { ButtonRow } from '@/components/ui/button-row'
import type { LocalTimer } from '@/features/sync/timer-store'
import { hasStarted } from '../timer-transitions'
import { DOUBLE_TAP_INTERVAL_MS } from './use-open-draft'
import type { TimerEditor } from './use-timer-editor'

interface TimerControlsProps {
  timer: LocalTimer
  editor: Pick<TimerEditor, 'isClosing' | 'runTimer' | 'pauseTimer' | 'stopTimer'>
  /** Pause stays available, so that a lapsed licence cannot leave a timer running. */
  isReadOnly: boolean
}

export function TimerControls({ timer, editor, isReadOnly }: TimerControlsProps): ReactElement {
  const { t } = useTranslation('timers')
  // Pause and Stop appear at the position of Start, so they wait until a double tap is over.
  const [isStarted] = useDebounce(hasStarted(timer), DOUBLE_TAP_INTERVAL_MS)

  if (!isStarted) {
    return (
      <Button label={t('start')} icon="play" onPress={editor.runTimer} isDisabled={isReadOnly} />
    )
  }

  return (
    <ButtonRow>
      {timer.state === 'running' ? (
        <Button label={t('pause')} icon="pause" variant="secondary" onPress={editor.pauseTimer} />
      ) : (
        <Button
          label={t('resume')}
          icon="play"
          variant="secondary"
          onPress={editor.runTimer}
          isDisabled={isReadOnly}
        />
      )}
      <Button
        label={t('stop')}
        icon="stop"
        onPress={editor.stopTimer}
        isDisabled={isReadOnly}
        isLoading={editor.isClosing}
      />
    </ButtonRow>
  )
}
