import type { EntryInput, UdfDef } from '@tenths/api-client'
import { useState, type ReactElement } from 'react'
import { Platform } from 'react-native'
import { OptionSheet } from '@/components/ui/option-sheet'
import { PickerField } from '@/components/ui/picker-field'
import { TextField } from '@/components/ui/text-field'
import { useFirmSettings } from '@/features/account/account-hooks'
import { getUdfValue, listUdfDefs } from '@/features/rules/udf-rules'
import { useEditor, useEntryField, useFormSelector } from '../editor-context'
import { MAX_INPUT_LENGTH } from '../form/form-values'
import { FormRow } from './form-row'

// The iOS number pads have no minus sign.
const NUMBER_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
} as const)

/** The firm's user-defined fields for entries of `kind`. */
export function UdfRows({ kind }: Pick<EntryInput, 'kind'>): ReactElement[] {
  return listUdfDefs(useFirmSettings(), kind).map((definition) => (
    <FormRow key={definition.key} fieldNames={[`udf.${definition.key}`]}>
      <UdfField definition={definition} />
    </FormRow>
  ))
}

function UdfField({ definition }: { definition: UdfDef }): ReactElement {
  const { key, label, type, options = [] } = definition
  const { form } = useEditor()
  const { error, isReadOnly } = useEntryField(`udf.${key}`)
  const value = useFormSelector(({ udf }) => getUdfValue(udf, key))
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const fieldProps = { label, value, error, isReadOnly }

  // An emptied field loses its key, so that it equals one that was never filled in.
  function setValue(nextValue: string): void {
    const { [key]: _previous, ...otherValues } = form.state.values.udf
    form.setFieldValue('udf', nextValue === '' ? otherValues : { ...otherValues, [key]: nextValue })
  }

  if (type !== 'code') {
    const keyboardType = type === 'number' ? NUMBER_KEYBOARD : 'default'
    return (
      <TextField
        {...fieldProps}
        keyboardType={keyboardType}
        returnKeyType="done"
        maxLength={MAX_INPUT_LENGTH}
        onChangeText={setValue}
      />
    )
  }
  return (
    <>
      <PickerField {...fieldProps} onPress={() => setIsSheetOpen(true)} />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        options={options.map((option) => ({ value: option, label: option }))}
        selectedValue={value}
        onSelect={setValue}
        onClear={definition.required ? undefined : () => setValue('')}
      />
    </>
  )
}
