import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FieldRow } from '@/components/ui/field-row'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { useFirmSettings } from '@/features/account/account-hooks'
import { useCodes } from '@/features/codes/use-codes'
import { useFormatters } from '@/lib/use-formatters'
import { useEntryField, useFormSelector } from '../editor-context'
import { MAX_INPUT_LENGTH } from '../form/form-values'
import { FormRow } from './form-row'

export function QuantityRateRow(): ReactElement {
  const { t } = useTranslation('editor')
  const codes = useCodes()
  const { currency } = useFirmSettings()
  const currencySymbol = useFormatters()
    .formatCurrency('0', currency)
    .replace(/[\d.,\s]/g, '')
  const { onChange: setQuantity, ...quantity } = useEntryField('quantity')
  const { onChange: setUnitRate, ...unitRate } = useEntryField('unitRate')
  // A draft saved before its code lost `requiresQuantity` stays editable until it is corrected.
  const isQuantityFixed = useFormSelector(
    (values) =>
      values.kind === 'expense' &&
      values.quantity === '1' &&
      codes.getExpenseCode(values.expenseCodeId)?.requiresQuantity === false,
  )

  return (
    <FormRow fieldNames={['quantity', 'unitRate']}>
      <FieldRow>
        <TextField
          {...quantity}
          label={t('fields.quantity')}
          isReadOnly={quantity.isReadOnly || isQuantityFixed}
          keyboardType="decimal-pad"
          returnKeyType="done"
          maxLength={MAX_INPUT_LENGTH}
          onChangeText={setQuantity}
        />
        <TextField
          {...unitRate}
          label={t('fields.unitRate')}
          keyboardType="decimal-pad"
          returnKeyType="done"
          maxLength={MAX_INPUT_LENGTH}
          onChangeText={setUnitRate}
          leading={
            !unitRate.value.includes(currencySymbol) && (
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
