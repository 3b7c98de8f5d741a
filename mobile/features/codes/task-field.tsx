import type { ReactElement } from 'react'
import type { CodeFieldProps } from './code-field-props'
import { isTaskAllowed } from './code-selection'
import { CodeOptionField } from './picker/code-option-field'
import { useCodes } from './use-codes'

interface TaskFieldProps extends CodeFieldProps {
  /** Only the tasks that this matter allows are offered. */
  matterId: string | null
}

export function TaskField({ matterId, labels, ...fieldProps }: TaskFieldProps): ReactElement {
  const codes = useCodes()
  const matter = codes.getMatter(matterId)

  return (
    <CodeOptionField
      {...fieldProps}
      kind="task"
      rows={codes.tasks.filter((task) => isTaskAllowed(task.id, matter))}
      selectedCode={
        codes.getTask(fieldProps.value) ?? { code: labels?.taskCode, label: labels?.taskLabel }
      }
    />
  )
}
