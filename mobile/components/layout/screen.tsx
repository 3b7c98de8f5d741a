import type { ReactElement, ReactNode, Ref } from 'react'
import { RefreshControl, View, type ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FormScrollView } from './form-scroll-view'
import { KeyboardAvoidingArea } from './keyboard-avoiding-area'
import { ScreenHeader } from './screen-header'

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
  onRefresh?(): void
  isRefreshing?: boolean
  /** A tab bar below the screen already covers the bottom inset. */
  hasTabBar?: boolean
  scrollViewRef?: Ref<ScrollView>
  children?: ReactNode
}

/** The frame of every screen: safe areas, header, scrolling, footer and keyboard avoidance. */
export function Screen({
  title,
  subtitle,
  onBack,
  headerAction,
  footer,
  isScrollable = true,
  onRefresh,
  isRefreshing = false,
  hasTabBar = false,
  scrollViewRef,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets()

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <KeyboardAvoidingArea>
        {title ? (
          <ScreenHeader title={title} subtitle={subtitle} onBack={onBack} action={headerAction} />
        ) : null}
        <View className="flex-1">
          {isScrollable ? (
            <FormScrollView
              ref={scrollViewRef}
              refreshControl={
                onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
              }
            >
              {children}
            </FormScrollView>
          ) : (
            children
          )}
        </View>
        {footer ? (
          <View className="gap-2 border-t border-border bg-card px-4 py-2.5">{footer}</View>
        ) : null}
        {!hasTabBar && (
          <View
            className={footer ? 'bg-card' : 'bg-background'}
            style={{ height: insets.bottom }}
          />
        )}
      </KeyboardAvoidingArea>
    </View>
  )
}
