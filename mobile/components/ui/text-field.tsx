import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Field, type FieldProps } from './field'
import { TextControl, type TextControlProps } from './text-control'

export type TextFieldProps = FieldProps & Omit<TextControlProps, 'hasError'>

export function TextField({
  label,
  accessory,
  error,
  errorAction,
  hint,
  placeholder,
  ...controlProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation()

  return (
    <Field label={label} accessory={accessory} error={error} errorAction={errorAction} hint={hint}>
      <TextControl
        aria-label={label}
        accessibilityHint={error ?? hint}
        hasError={Boolean(error)}
        placeholder={controlProps.isReadOnly ? t('none') : placeholder}
        {...controlProps}
      />
    </Field>
  )
}
