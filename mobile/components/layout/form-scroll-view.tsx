import type { ReactElement, Ref } from 'react'
import { ScrollView, type ScrollViewProps } from 'react-native'

interface FormScrollViewProps extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  ref?: Ref<ScrollView>
}

/** Scrolling content with the page padding. A tap reaches its control while the keyboard is open. */
export function FormScrollView(props: FormScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-4 pb-4"
      {...props}
    />
  )
}
