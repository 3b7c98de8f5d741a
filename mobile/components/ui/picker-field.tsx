import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Pressable, View } from 'react-native'
import { TWO_COLUMN_MIN_WIDTH, useIsCompact } from '@/lib/use-is-compact'
import { getControlClassName } from './control-class-name'
import { Field, type FieldProps } from './field'
import { Icon, type IconName } from './icon'
import { Text } from './text'

interface PickerFieldProps extends FieldProps {
  value?: string | null
  /** Shown after the value in a muted colour, such as a matter's number. */
  detail?: string | null
  placeholder?: string
  icon?: IconName
  onPress(): void
}

export function PickerField({
  value,
  detail,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation()
  const hasLargeText = useIsCompact(TWO_COLUMN_MIN_WIDTH)
  const { label, error, isReadOnly } = fieldProps
  const emptyText = isReadOnly ? t('none') : (placeholder ?? t('choose'))

  function openPicker(): void {
    Keyboard.dismiss()
    onPress()
  }

  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={value ? `${label}, ${value}` : label}
        accessibilityHint={error}
        disabled={isReadOnly}
        onPress={openPicker}
        className={clsx(
          getControlClassName({ hasError: Boolean(error), isReadOnly }),
          'active:bg-surface',
        )}
      >
        <View className="flex-1 flex-row items-center gap-1 px-2.5 py-1">
          <View className="flex-1 flex-row items-baseline gap-1">
            <Text
              color={value ? 'foreground' : 'muted'}
              numberOfLines={isReadOnly || hasLargeText ? undefined : 1}
              className="shrink"
            >
              {value || emptyText}
            </Text>
            {detail ? (
              <Text variant="small" color="muted">
                {detail}
              </Text>
            ) : null}
          </View>
          {!isReadOnly && <Icon name={icon} size={18} color="muted" />}
        </View>
      </Pressable>
    </Field>
  )
}
