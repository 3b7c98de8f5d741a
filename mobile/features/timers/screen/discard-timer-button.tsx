import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { IconButton } from '@/components/ui/icon-button'
import { SheetPresence } from '@/components/ui/sheet-presence'
import type { LocalTimer } from '@/features/sync/timer-store'
import { formatElapsedTime } from '../elapsed-time'
import { useTimerReading } from '../use-timer-reading'

interface DiscardTimerProps {
  timer: LocalTimer
  onDiscard(): void
}

export function DiscardTimerButton(props: DiscardTimerProps): ReactElement {
  const { t } = useTranslation('timers')
  const [isConfirming, setIsConfirming] = useState(false)

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('discard.action')}
        onPress={() => setIsConfirming(true)}
        className="-mr-2.5"
      />
      <SheetPresence>
        {isConfirming && <DiscardConfirmation {...props} onClose={() => setIsConfirming(false)} />}
      </SheetPresence>
    </>
  )
}

function DiscardConfirmation({
  timer,
  onDiscard,
  onClose,
}: DiscardTimerProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation('timers')
  const { elapsedSeconds } = useTimerReading(timer)

  function confirmDiscard(): void {
    onClose()
    onDiscard()
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      onClose={onClose}
      title={t('discard.title')}
      description={t('discard.description', { elapsedTime: formatElapsedTime(elapsedSeconds) })}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={confirmDiscard}
    />
  )
}
