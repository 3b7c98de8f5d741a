import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list'
import type { ReactElement, RefObject } from 'react'
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native'

interface RecyclingListProps<Item> extends FlashListProps<Item> {
  ref?: RefObject<FlashListRef<Item> | null>
}

/** A FlashList whose `data` can shrink at any time, as it does with each key typed in a search. */
export function RecyclingList<Item>(props: RecyclingListProps<Item>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  )
}

function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactElement {
  const list = useFlashListContext()

  // A layout event can arrive after `index` has left `data`. FlashList then throws, which is fatal
  // on a phone: https://github.com/Shopify/flash-list/issues/2291
  function reportLayout(event: LayoutChangeEvent): void {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event)
  }

  return <View {...props} onLayout={reportLayout} />
}
