import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, ScrollView, View } from 'react-native'
import { EmptyState } from '@/components/data/empty-state'
import { ErrorState } from '@/components/data/error-state'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Sheet } from '@/components/ui/sheet'
import { useColors } from '@/lib/theme'
import { TWO_COLUMN_MIN_WIDTH, useIsCompact } from '@/lib/use-is-compact'
import { isRefused, type ReceiptStatus } from './receipt-status'
import { useReceiptImage } from './use-receipt-image'
import { ZoomableImage } from './zoomable-image'

interface ReceiptViewerProps {
  receiptIds: readonly string[]
  shownId: string
  status: ReceiptStatus | undefined
  onShow: (id: string | undefined) => void
  /** Omitted for a read-only entry. */
  onRemove?: () => void
  onClose: () => void
}

export function ReceiptViewer(props: ReceiptViewerProps): ReactElement {
  const { receiptIds, shownId, status, onShow, onRemove, onClose } = props
  const { t } = useTranslation('receipts')
  const isCompact = useIsCompact(TWO_COLUMN_MIN_WIDTH)
  const index = receiptIds.indexOf(shownId)
  const title = t('viewer.title', { number: index + 1, count: receiptIds.length })

  return (
    <Sheet isOpen size="full" title={title} onClose={onClose}>
      <View className="flex-1 gap-3 pb-3">
        {isRefused(status) && (
          <Banner tone="destructive" message={t(`refusals.${status}`, { count: 1 })} />
        )}
        <View className="flex-1 justify-center">
          <ViewerImage key={shownId} id={shownId} label={title} />
        </View>
        <View className="flex-row items-center justify-between gap-2">
          {receiptIds.length > 1 && (
            <IconButton
              icon="chevron-back"
              label={t('viewer.previous')}
              variant="tint"
              isDisabled={index === 0}
              onPress={() => onShow(receiptIds[index - 1])}
            />
          )}
          {onRemove && (
            <Button
              label={t('viewer.remove')}
              icon={isCompact ? undefined : 'trash-outline'}
              variant="destructive"
              onPress={onRemove}
              className="flex-1"
            />
          )}
          {receiptIds.length > 1 && (
            <IconButton
              icon="chevron-forward"
              label={t('viewer.next')}
              variant="tint"
              isDisabled={index === receiptIds.length - 1}
              onPress={() => onShow(receiptIds[index + 1])}
            />
          )}
        </View>
      </View>
    </Sheet>
  )
}

function ViewerImage({ id, label }: { id: string; label: string }): ReactElement {
  const { t } = useTranslation(['receipts', 'common'])
  const colors = useColors()
  const image = useReceiptImage(id)

  if (image.state === 'loaded') return <ZoomableImage uri={image.uri} label={label} />
  if (image.state === 'loading') {
    return <ActivityIndicator aria-label={t('common:loading')} size="large" color={colors.muted} />
  }
  return (
    <ScrollView contentContainerClassName="grow justify-center">
      {image.state === 'unreadable' ? (
        <EmptyState icon="receipt-outline" message={t('viewer.unreadable')} />
      ) : (
        <ErrorState
          title={t(`viewer.${image.state}.title`)}
          message={t(`viewer.${image.state}.message`)}
          onRetry={image.retry}
        />
      )}
    </ScrollView>
  )
}
