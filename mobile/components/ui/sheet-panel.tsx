import { clsx } from 'clsx'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FormScrollView } from '../layout/form-scroll-view'
import { KeyboardAvoidingArea } from '../layout/keyboard-avoiding-area'
import { LinkButton } from './link-button'
import { Text } from './text'
import { ToastOutlet } from './toast-outlet'
import type { SheetMotion } from './use-sheet-motion'

const TOP_MARGIN_POINTS = 24

const styles = StyleSheet.create({ exiting: { pointerEvents: 'none' } })

export interface SheetContentProps {
  title: string
  description?: string
  /** `content` fits and scrolls its children; `full` gives a virtualised list the whole height. */
  size?: 'content' | 'full'
  /** Replaces the Close button, so it must include a control that dismisses the sheet. */
  footer?: ReactNode
  children?: ReactNode
}

export function SheetPanel({
  title,
  description,
  size = 'content',
  footer,
  motion: { panelStyle, scrimStyle, dragGesture, isExiting, dismissSheet },
  children,
}: SheetContentProps & { motion: SheetMotion }): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  // The panel stays below a toast. The height is kept afterwards, so that rows do not move again.
  const [toastHeight, setToastHeight] = useState(0)
  const topMargin = insets.top + toastHeight + TOP_MARGIN_POINTS

  return (
    <View
      testID="sheet"
      aria-hidden={isExiting}
      className="flex-1"
      style={isExiting && styles.exiting}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <View className="flex-1 bg-black/45" />
      </Animated.View>
      <KeyboardAvoidingArea bottomInset={insets.bottom}>
        <Pressable
          testID="sheet-backdrop"
          aria-hidden
          tabIndex={-1}
          onPress={dismissSheet}
          style={{ minHeight: topMargin, flexGrow: size === 'full' ? 0 : 1 }}
        />
        <Animated.View style={[size === 'full' ? { flex: 1 } : { flexShrink: 1 }, panelStyle]}>
          <View
            onAccessibilityEscape={dismissSheet}
            className="shrink grow rounded-t-sheet border-t border-border bg-background"
            style={{ paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className={clsx('px-4 pt-2', !description && 'pb-3')}>
                <View className="mb-3 h-[5px] w-12 self-center rounded-full bg-border" />
                <View className="flex-row items-center gap-4">
                  <Text role="heading" variant="heading" numberOfLines={3} className="flex-1">
                    {title}
                  </Text>
                  {!footer && <LinkButton label={t('close')} onPress={dismissSheet} />}
                </View>
              </View>
            </GestureDetector>
            <SheetBody size={size} hasFooter={Boolean(footer)}>
              {description ? <Text color="muted">{description}</Text> : null}
              {children}
            </SheetBody>
            {footer && <View className="gap-2 px-4 pb-3 pt-2">{footer}</View>}
          </View>
        </Animated.View>
      </KeyboardAvoidingArea>
      {!isExiting && (
        <ToastOutlet
          position={{ top: insets.top }}
          onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height)}
        />
      )}
    </View>
  )
}

interface SheetBodyProps extends Pick<SheetContentProps, 'size' | 'children'> {
  hasFooter: boolean
}

function SheetBody({ size, hasFooter, children }: SheetBodyProps): ReactElement {
  if (size === 'full') return <View className="flex-1 px-4">{children}</View>
  return (
    <FormScrollView bottomPaddingClassName={hasFooter ? 'pb-1' : undefined}>
      {children}
    </FormScrollView>
  )
}
