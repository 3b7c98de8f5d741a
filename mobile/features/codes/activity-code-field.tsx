import type { ReactElement } from 'react'
import type { CodeFieldProps } from './code-field-props'
import { CodeOptionField } from './picker/code-option-field'
import { useCodes } from './use-codes'

export function ActivityCodeField({ labels, ...fieldProps }: CodeFieldProps): ReactElement {
  const codes = useCodes()

  return (
    <CodeOptionField
      {...fieldProps}
      kind="activity"
      rows={codes.activityCodes}
      selectedCode={
        codes.getActivityCode(fieldProps.value) ?? {
          code: labels?.activityCode,
          label: labels?.activityLabel,
        }
      }
    />
  )
}
