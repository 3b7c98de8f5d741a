import type { ReactElement } from 'react'
import { Field, type FieldProps } from './field'
import { TextControl, type TextControlProps } from './text-control'

export type TextFieldProps = FieldProps & Omit<TextControlProps, 'hasError'>

export function TextField({
  label,
  accessory,
  error,
  errorAction,
  hint,
  className,
  accessibilityLabel = label,
  ...controlProps
}: TextFieldProps): ReactElement {
  return (
    <Field
      label={label}
      accessory={accessory}
      error={error}
      errorAction={errorAction}
      hint={hint}
      className={className}
    >
      <TextControl
        aria-label={accessibilityLabel}
        accessibilityHint={error ?? hint}
        hasError={Boolean(error)}
        {...controlProps}
      />
    </Field>
  )
}
