import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { Action } from './action'
import { LinkButton } from './link-button'
import { Text } from './text'
import { useAnnouncement } from './use-announcement'

export interface FieldProps {
  label: string
  /** Shown at the end of the label's line. */
  accessory?: ReactNode
  error?: string
  errorAction?: Action
  /** Shown under the control while there is no error. */
  hint?: string
  isReadOnly?: boolean
}

export function Field({
  label,
  accessory,
  error,
  errorAction,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error)

  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="small" weight="semibold" color="muted" className="shrink">
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      {error ? (
        <View className="items-start gap-1.5">
          <Text role="alert" variant="small" color="destructive">
            {error}
          </Text>
          {errorAction && <LinkButton {...errorAction} size="small" />}
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}
