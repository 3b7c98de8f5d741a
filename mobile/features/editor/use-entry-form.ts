import {
  useForm,
  type DeepKeys,
  type FormValidateFn,
  type ReactFormExtendedApi,
} from '@tanstack/react-form'
import type { Violation, ViolationReason } from '@tenths/api-client'
import { useCallback, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useCodes } from '@/features/codes/use-codes'
import { formatHours } from '@/features/rules/hours'
import { useViolationMessage } from '@/features/rules/use-violation-message'
import { buildEntry } from './form/build-entry'
import { hasFixedQuantity } from './form/fixed-quantity'
import type { FormValues } from './form/form-values'
import { copyValues } from './form/new-values'
import { calculateDayMinutes, findVisibleViolations } from './form/validate-form'
import { useFormContext } from './use-form-context'

/** While the codes load, a lookup can fail, and the firm's rounding unit replaces the client's. */
const CODE_DEPENDENT_REASONS: readonly ViolationReason[] = ['unknown_code', 'not_rounded']

// TanStack Form has one type parameter for each kind of validator; only `onChange` is in use.
type None = undefined
// prettier-ignore
export type EntryForm = ReactFormExtendedApi<
  FormValues, None, FormValidateFn<FormValues>, None, None, None, None, None, None, None, None, unknown
>
export type FieldName = DeepKeys<FormValues>

export function getFieldName({ field }: Violation): string {
  return field === 'durationMinutes' ? 'duration' : field
}

/** Replaces every value at once, for a change that affects several fields. */
export function replaceValues(form: EntryForm, values: FormValues): void {
  form.reset(values, { keepDefaultValues: true })
  form.validateSync('change')
}

/** Creates the form, and validates it as entry `draftId` whenever it or the rules' data changes. */
export function useEntryForm(
  defaultValues: FormValues,
  draftId: string,
  showsMissingValues: boolean,
): EntryForm {
  const { t } = useTranslation('editor')
  const context = useFormContext()
  const { isReady: areCodesReady } = useCodes()
  const getViolationMessage = useViolationMessage()

  // Errors are strings, so a field whose error is unchanged does not render again.
  const validateValues = useCallback<FormValidateFn<FormValues>>(
    ({ value }) => {
      const values = copyValues(value, draftId)

      function getMessage(violation: Violation): string {
        if (violation.field === 'unitRate' && violation.reason === 'required')
          return t(hasFixedQuantity(values, context.codes) ? 'amountRequired' : 'unitRateRequired')
        if (violation.reason !== 'day_limit_exceeded') return getViolationMessage(violation)
        const dayMinutes = calculateDayMinutes(buildEntry(values, context), context.entries)
        return t('hours.dayLimit', {
          total: formatHours(dayMinutes),
          limit: Number(violation.detail),
        })
      }

      const violations = findVisibleViolations(values, showsMissingValues, context).filter(
        ({ reason }) => areCodesReady || !CODE_DEPENDENT_REASONS.includes(reason),
      )
      const errors = violations.map((violation) => [getFieldName(violation), getMessage(violation)])
      return { fields: Object.fromEntries(errors) }
    },
    [areCodesReady, context, draftId, getViolationMessage, showsMissingValues, t],
  )

  const form: EntryForm = useForm({ defaultValues, validators: { onChange: validateValues } })
  useEffect(() => {
    form.validateSync('change')
  }, [form, validateValues])
  return form
}
