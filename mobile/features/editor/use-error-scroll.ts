import { useCallback, useRef, type RefObject } from 'react'
import type { ScrollView } from 'react-native'

const SCROLL_MARGIN_POINTS = 8

interface ErrorScroll {
  scrollViewRef: RefObject<ScrollView | null>
  setFieldOffset: (fieldNames: readonly string[], offset: number) => void
  /** Scrolls to the highest of `fieldNames`. */
  scrollToFirstField: (fieldNames: readonly string[]) => void
}

export function useErrorScroll(): ErrorScroll {
  const scrollViewRef = useRef<ScrollView>(null)
  const offsetsRef = useRef(new Map<string, number>())

  const setFieldOffset = useCallback((fieldNames: readonly string[], offset: number) => {
    for (const name of fieldNames) offsetsRef.current.set(name, offset)
  }, [])

  function scrollToFirstField(fieldNames: readonly string[]): void {
    const offset = Math.min(...fieldNames.map((name) => offsetsRef.current.get(name) ?? 0))
    scrollViewRef.current?.scrollTo({ y: Math.max(offset - SCROLL_MARGIN_POINTS, 0) })
  }

  return { scrollViewRef, setFieldOffset, scrollToFirstField }
}
