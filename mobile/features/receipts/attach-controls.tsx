import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { FieldRow } from '@/components/ui/field-row'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/components/ui/use-announcement'
import { MAX_RECEIPT_COUNT } from '@/features/rules/limits'
import { useServices } from '@/services/services-context'
import { useAttachPhotos, type PickerState, type UpdateReceiptIds } from './use-attach-photos'
import { usePhotoButtonLayout } from './use-photo-button-layout'

interface AttachControlsProps {
  receiptCount: number
  pickerState: PickerState
  onUpdate: UpdateReceiptIds
}

export function AttachControls({
  receiptCount,
  pickerState,
  onUpdate,
}: AttachControlsProps): ReactElement {
  const { t } = useTranslation('receipts')
  const { photoPicker, crashReporter } = useServices()
  const buttonLayout = usePhotoButtonLayout()
  const remainingCount = MAX_RECEIPT_COUNT - receiptCount
  const { failure, takePhoto, choosePhotos } = useAttachPhotos(
    remainingCount,
    pickerState,
    onUpdate,
  )
  const message = failure ? t(`failures.${failure}`) : undefined
  const settingsAction = {
    label: t('openSettings'),
    onPress: () => void photoPicker.openSettings().catch(crashReporter.recordError),
  }
  useAnnouncement(message)

  return (
    <>
      {message ? (
        <Banner
          tone="warning"
          message={message}
          action={failure === 'cameraDenied' ? settingsAction : undefined}
        />
      ) : null}
      {remainingCount > 0 ? (
        <FieldRow>
          <Button
            label={t('takePhoto')}
            icon="camera-outline"
            variant="secondary"
            layout={buttonLayout}
            onPress={takePhoto}
          />
          <Button
            label={t('choosePhoto')}
            icon="images-outline"
            variant="secondary"
            layout={buttonLayout}
            onPress={choosePhotos}
          />
        </FieldRow>
      ) : (
        // The negative margin leaves 6 points above the text, as above the hint of a `Field`.
        <Text variant="small" color="muted" className="-mt-1.5">
          {t('limitReached', { limit: MAX_RECEIPT_COUNT })}
        </Text>
      )}
    </>
  )
}
