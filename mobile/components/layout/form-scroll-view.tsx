import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react'
import { Keyboard, ScrollView, TextInput, View, type ScrollViewProps } from 'react-native'

// Leaves room for the focused field's inline error.
const FIELD_MARGIN_POINTS = 32

interface FormScrollViewProps extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  ref?: Ref<ScrollView | null>
}

/** Scrolling content with the page padding, which keeps the focused field above the keyboard. */
export function FormScrollView({
  ref,
  refreshControl,
  children,
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const viewport = useRef({ offset: 0, height: 0 })
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current)

  // The keyboard shrinks the viewport, and iOS does not scroll a multiline field back into it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, top, _width, height) => {
          const minOffset = top + height + FIELD_MARGIN_POINTS - viewport.current.height
          if (viewport.current.offset < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset })
        },
      )
    })
    return () => subscription.remove()
  }, [])

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height
      }}
    >
      <View ref={contentRef} collapsable={false} className="grow gap-3 px-4 pb-4 pt-1">
        {children}
      </View>
    </ScrollView>
  )
}
