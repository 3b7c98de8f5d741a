import { clsx } from 'clsx'
import { useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { useColors } from '@/lib/theme'
import { getControlClassName } from './control-class-name'

export interface TextControlProps extends TextInputProps {
  ref?: Ref<TextInput>
  leading?: ReactNode
  trailing?: ReactNode
  /** Centres the value and shows it large. */
  isEmphasized?: boolean
  hasError?: boolean
  isReadOnly?: boolean
}

/** A text input in its bordered box, without a visible label. */
export function TextControl({
  leading,
  trailing,
  isEmphasized = false,
  hasError = false,
  isReadOnly = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextControlProps): ReactElement {
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View className={getControlClassName({ hasError, isFocused, isReadOnly })}>
      {leading}
      <TextInput
        aria-invalid={hasError}
        editable={!isReadOnly}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        {...inputProps}
        className={clsx(
          'min-w-0 flex-1 text-foreground',
          isEmphasized
            ? 'px-0 text-center font-sans-semibold text-field-large'
            : 'px-2.5 font-sans text-field',
          inputProps.multiline ? 'min-h-16 py-2.5 leading-[21px]' : 'min-h-11 py-1',
          // Android cannot scroll a read-only input, so that one grows to show all of its text.
          !isReadOnly && 'max-h-48',
        )}
      />
      {trailing}
    </View>
  )
}
