import { clsx } from 'clsx'
import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { useColors } from '@/lib/theme'
import { RevealInputContext } from '../layout/reveal-input-context'
import { getControlClassName } from './control-class-name'
import { useAutoFocus } from './use-auto-focus'

export interface TextControlProps extends Omit<TextInputProps, 'onLayout'> {
  ref?: Ref<TextInput | null>
  leading?: ReactNode
  trailing?: ReactNode
  /** Centres the value and shows it large. */
  isEmphasized?: boolean
  hasError?: boolean
  isReadOnly?: boolean
}

/** A text input in its bordered box, without a visible label. */
export function TextControl({
  ref,
  leading,
  trailing,
  isEmphasized = false,
  hasError = false,
  isReadOnly = false,
  autoFocus = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextControlProps): ReactElement {
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  const [inputHeight, setInputHeight] = useState(0)
  const inputRef = useRef<TextInput>(null)
  const revealInput = use(RevealInputContext)
  const nativeAutoFocus = useAutoFocus(inputRef, autoFocus)
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current)

  // iOS does not scroll to a multiline input, so its last line would go behind the keyboard.
  useEffect(() => {
    if (isFocused && inputRef.current) revealInput?.(inputRef.current)
  }, [inputHeight, isFocused, revealInput])

  return (
    <View className={getControlClassName({ hasError, isFocused, isReadOnly })}>
      {leading}
      <TextInput
        ref={inputRef}
        aria-invalid={hasError}
        autoFocus={nativeAutoFocus}
        editable={!isReadOnly}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onLayout={({ nativeEvent }) => setInputHeight(nativeEvent.layout.height)}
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
