import type { CodeLabels } from '@tenths/api-client'
import type { FieldProps } from '@/components/ui/field'

export interface CodeFieldProps extends Omit<FieldProps, 'label'> {
  value: string | null
  onChange(id: string | null): void
  /** The display text of `value` while the code lists load. */
  labels?: CodeLabels
}
