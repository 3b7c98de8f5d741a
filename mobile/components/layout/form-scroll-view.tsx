import { clsx } from 'clsx'
import {
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react'
import { ScrollView, View, type ScrollViewProps } from 'react-native'
import { RevealInputContext, type RevealInput } from './reveal-input-context'

// Leaves room for the focused field's inline error.
const FIELD_MARGIN_POINTS = 32

interface FormScrollViewProps extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  ref?: Ref<ScrollView | null>
  bottomPaddingClassName?: string
}

/** Scrolling content with the page padding, which keeps the focused field above the keyboard. */
export function FormScrollView({
  ref,
  refreshControl,
  bottomPaddingClassName = 'pb-4',
  children,
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const scrollOffsetRef = useRef(0)
  const [viewportHeight, setViewportHeight] = useState(Infinity)
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current)

  const revealInput = useCallback<RevealInput>(
    (input) => {
      if (!contentRef.current) return
      input.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + FIELD_MARGIN_POINTS - viewportHeight
        if (scrollOffsetRef.current < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset })
      })
    },
    [viewportHeight],
  )

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y
      }}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <View
        ref={contentRef}
        collapsable={false}
        className={clsx('grow gap-3 px-4 pt-1', bottomPaddingClassName)}
      >
        <RevealInputContext value={revealInput}>{children}</RevealInputContext>
      </View>
    </ScrollView>
  )
}
