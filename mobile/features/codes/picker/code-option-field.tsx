import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PickerField } from '@/components/ui/picker-field'
import type { CodeFieldProps } from '../code-field-props'
import { CodeOptionSheet, type CodeOptionSheetProps } from './code-option-sheet'

interface CodeOptionFieldProps
  extends Omit<CodeFieldProps, 'labels'>, Pick<CodeOptionSheetProps, 'kind' | 'rows'> {
  /** The text of `value`, which can be a code that `rows` no longer offers. */
  selectedCode: { code?: string; label?: string }
}

export function CodeOptionField({
  kind,
  rows,
  selectedCode,
  value,
  onChange,
  ...fieldProps
}: CodeOptionFieldProps): ReactElement {
  const { t } = useTranslation('codes')
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <PickerField
        {...fieldProps}
        label={t(`${kind}.label`)}
        value={value && selectedCode.code}
        description={value && selectedCode.label}
        onPress={() => setIsOpen(true)}
      />
      <CodeOptionSheet
        kind={kind}
        rows={rows}
        isOpen={isOpen}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
