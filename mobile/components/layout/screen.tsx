import { useIsFocused } from 'expo-router'
import type { ReactElement, ReactNode, Ref } from 'react'
import { View, type ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ToastOutlet } from '../ui/toast-outlet'
import { FormScrollView } from './form-scroll-view'
import { KeyboardAvoidingArea } from './keyboard-avoiding-area'
import { ScreenHeader } from './screen-header'

const TOAST_POSITION = { bottom: 0 }

interface ScreenProps {
  title?: string
  subtitle?: string
  /** Adds a Back button and makes the title small. */
  onBack?(): void
  headerAction?: ReactNode
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode
  /** Pass false when the content is a list that scrolls itself; it then gets no padding. */
  isScrollable?: boolean
  /** A tab bar below the screen already covers the bottom inset. */
  hasTabBar?: boolean
  /** Keeps the previous screen's confirmation toast. A tab always does. */
  keepsConfirmation?: boolean
  scrollViewRef?: Ref<ScrollView>
  children?: ReactNode
}

/** The frame of every screen: safe areas, header, scrolling, footer, toast and keyboard avoidance. */
export function Screen({
  title,
  subtitle,
  onBack,
  headerAction,
  footer,
  isScrollable = true,
  hasTabBar = false,
  keepsConfirmation,
  scrollViewRef,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets()
  const bottomInset = hasTabBar ? 0 : insets.bottom

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <KeyboardAvoidingArea bottomInset={bottomInset}>
        {title ? (
          <ScreenHeader title={title} subtitle={subtitle} onBack={onBack} action={headerAction} />
        ) : null}
        <View className="flex-1">
          {isScrollable ? (
            <FormScrollView ref={scrollViewRef}>{children}</FormScrollView>
          ) : (
            children
          )}
          {hasTabBar ? (
            <TabToastOutlet />
          ) : (
            <ToastOutlet position={TOAST_POSITION} keepsConfirmation={keepsConfirmation} />
          )}
        </View>
        {footer ? (
          <View className="gap-2 border-t border-border bg-card px-4 py-2.5">{footer}</View>
        ) : null}
        <View className={footer ? 'bg-card' : 'bg-background'} style={{ height: bottomInset }} />
      </KeyboardAvoidingArea>
    </View>
  )
}

/** A tab stays mounted behind the other tabs, so it has an outlet only while it is focused. */
function TabToastOutlet(): ReactElement | null {
  return useIsFocused() ? <ToastOutlet position={TOAST_POSITION} keepsConfirmation /> : null
}
