import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useEditor } from '../editor-context'
import type { FieldName } from '../use-entry-form'

interface FormRowProps {
  fieldNames: readonly FieldName[]
  children: ReactNode
}

/** A direct child of the scrolling content, which the editor scrolls to when a field has an error. */
export function FormRow({ fieldNames, children }: FormRowProps): ReactElement {
  const { setFieldOffset } = useEditor()
  return (
    <View
      className="gap-2"
      onLayout={(event) => setFieldOffset(fieldNames, event.nativeEvent.layout.y)}
    >
      {children}
    </View>
  )
}
