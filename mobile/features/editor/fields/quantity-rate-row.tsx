import { useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'
import { FieldRow } from '@/components/ui/field-row'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { useEntryField, useFormSelector } from '../editor-context'
import { hasFixedQuantity } from '../form/fixed-quantity'
import { MAX_INPUT_LENGTH } from '../form/form-values'
import { useFormContext } from '../use-form-context'
import { FormRow } from './form-row'

/** The quantity and the unit rate, or one amount if the expense code takes no quantity. */
export function QuantityRateRow(): ReactElement {
  const { t } = useTranslation('editor')
  const { codes, currencySymbol } = useFormContext()
  const unitRateRef = useRef<TextInput>(null)
  const { onChange: setQuantity, ...quantity } = useEntryField('quantity')
  const { onChange: setUnitRate, ...unitRate } = useEntryField('unitRate')
  const isQuantityFixed = useFormSelector((values) => hasFixedQuantity(values, codes))
  const showsNone = unitRate.isReadOnly && unitRate.value === ''
  const needsCurrencySymbol = !showsNone && !unitRate.value.includes(currencySymbol)

  return (
    <FormRow fieldNames={['quantity', 'unitRate']}>
      <FieldRow>
        {!isQuantityFixed && (
          <TextField
            {...quantity}
            label={t('fields.quantity')}
            keyboardType="decimal-pad"
            returnKeyType="next"
            submitBehavior="submit"
            maxLength={MAX_INPUT_LENGTH}
            onChangeText={setQuantity}
            onSubmitEditing={() => unitRateRef.current?.focus()}
          />
        )}
        <TextField
          {...unitRate}
          ref={unitRateRef}
          label={t(isQuantityFixed ? 'fields.amount' : 'fields.unitRate')}
          keyboardType="decimal-pad"
          returnKeyType="done"
          maxLength={MAX_INPUT_LENGTH}
          onChangeText={setUnitRate}
          leading={
            needsCurrencySymbol && (
              <Text aria-hidden color="muted" className="-mr-2 pl-2.5">
                {currencySymbol}
              </Text>
            )
          }
        />
      </FieldRow>
    </FormRow>
  )
}
