import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, Image, Pressable, StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { useColors } from '@/lib/theme'
import { isPending, isRefused, type ReceiptStatus } from './receipt-status'
import { useReceiptImage, type ReceiptImage } from './use-receipt-image'

const BADGES = {
  pending: { icon: 'cloud-upload-outline', color: 'foreground', className: 'bg-card' },
  refused: { icon: 'alert-circle', color: 'destructive', className: 'bg-destructive-fill' },
} as const

interface ReceiptThumbnailProps {
  id: string
  receiptNumber: number
  status: ReceiptStatus | undefined
  onPress: () => void
}

export function ReceiptThumbnail({
  id,
  receiptNumber,
  status,
  onPress,
}: ReceiptThumbnailProps): ReactElement {
  const { t } = useTranslation('receipts')
  const image = useReceiptImage(id)
  const badge = getBadge(status)

  return (
    <Pressable
      role="button"
      aria-label={t(`thumbnail.${badge ?? 'stored'}`, { number: receiptNumber })}
      onPress={onPress}
      className={clsx(
        'h-[84px] w-16 items-center justify-center overflow-hidden rounded-control bg-surface active:opacity-70',
        badge === 'refused' ? 'border-2 border-destructive' : 'border border-border',
      )}
    >
      <ThumbnailContent image={image} />
      {badge && (
        <View
          className={clsx('absolute bottom-1 right-1 rounded-full p-1', BADGES[badge].className)}
        >
          <Icon name={BADGES[badge].icon} size={14} color={BADGES[badge].color} />
        </View>
      )}
    </Pressable>
  )
}

function ThumbnailContent({ image }: { image: ReceiptImage }): ReactElement {
  const colors = useColors()
  if (image.state === 'loading') return <ActivityIndicator aria-hidden color={colors.muted} />
  if (image.state !== 'loaded') return <Icon name="receipt-outline" size={24} color="muted" />
  return <Image source={{ uri: image.uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
}

function getBadge(status: ReceiptStatus | undefined): keyof typeof BADGES | null {
  if (isRefused(status)) return 'refused'
  return isPending(status) ? 'pending' : null
}
