import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { IconButton } from '@/components/ui/icon-button'
import { useZoom } from './use-zoom'

export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactElement {
  const { t } = useTranslation('receipts')
  const { isZoomed, contentStyle, gesture, measureViewport, toggleZoom } = useZoom()

  return (
    <View className="flex-1 overflow-hidden rounded-control bg-surface">
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={measureViewport} className="flex-1">
          <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
            <Image
              accessible
              role="img"
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              // Android would otherwise decode only as many pixels as the unzoomed view has.
              resizeMethod="none"
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon={isZoomed ? 'contract-outline' : 'expand-outline'}
        label={t(isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
        variant="card"
        onPress={toggleZoom}
        className="absolute bottom-2 right-2"
      />
    </View>
  )
}
