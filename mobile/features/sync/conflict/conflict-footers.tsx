import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { ButtonRow } from '@/components/ui/button-row'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { Text } from '@/components/ui/text'
import type { Side } from './version-list'

interface FooterProps {
  isBusy: boolean
  onKeep: (side: Side, toastMessage: string) => void
}

/** For two versions that can replace each other. */
export function ChoiceFooter(props: FooterProps & { selectedSide: Side | null }): ReactElement {
  const { isBusy, onKeep, selectedSide } = props
  const { t } = useTranslation('sync')

  return (
    <>
      <Text variant="small" color="muted" className="text-center">
        {t(selectedSide ? 'action.otherIsDiscarded' : 'action.chooseFirst')}
      </Text>
      <Button
        label={t('action.keepSelected')}
        isDisabled={selectedSide === null}
        isLoading={isBusy}
        onPress={() => selectedSide && onKeep(selectedSide, t('toast.kept'))}
      />
    </>
  )
}

interface OfferFooterProps extends FooterProps {
  /** Another entry has some or all of this time, so saving is not the primary action. */
  isAlreadyRecorded: boolean
}

/** For a version on the phone that can only become a draft of its own. */
export function OfferFooter({ isBusy, onKeep, isAlreadyRecorded }: OfferFooterProps): ReactElement {
  const { t } = useTranslation('sync')
  const [isConfirming, setIsConfirming] = useState(false)

  function discardPhoneVersion(): void {
    setIsConfirming(false)
    onKeep('server', t('toast.discarded'))
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={t('action.discard')}
          variant="secondary"
          isDisabled={isBusy}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          label={t('action.saveDraft')}
          variant={isAlreadyRecorded ? 'secondary' : 'primary'}
          isDisabled={isBusy}
          onPress={() => onKeep('phone', t('toast.saved'))}
        />
      </ButtonRow>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('discard.title')}
        description={t('discard.description')}
        confirmLabel={t('discard.confirm')}
        isDestructive
        onConfirm={discardPhoneVersion}
      />
    </>
  )
}
