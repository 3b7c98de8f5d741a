import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Pressable, View } from 'react-native'
import { getControlClassName } from './control-class-name'
import { Field, type FieldProps } from './field'
import { Icon, type IconName } from './icon'
import { Text } from './text'

interface PickerFieldProps extends FieldProps {
  value?: string | null
  /** Shown after the value in a muted colour, such as a matter's number. */
  detail?: string | null
  /** Shown below the value, such as a task code's name. It is part of the accessible name. */
  description?: string | null
  icon?: IconName
  onPress(): void
}

export function PickerField({
  value,
  detail,
  description,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation()
  const { label, error, isReadOnly } = fieldProps
  const emptyText = isReadOnly ? t('none') : t('choose')
  const valueText = [value, description].filter(Boolean).join(' ')
  const emptyLabel = isReadOnly ? `${label}, ${emptyText}` : label

  function openPicker(): void {
    Keyboard.dismiss()
    onPress()
  }

  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={valueText ? `${label}, ${valueText}` : emptyLabel}
        accessibilityHint={error ?? detail ?? undefined}
        disabled={isReadOnly}
        onPress={openPicker}
        className={clsx(
          getControlClassName({ hasError: Boolean(error), isReadOnly }),
          'active:bg-surface',
        )}
      >
        <View
          className={clsx(
            'flex-1 flex-row items-center gap-1 px-2.5',
            description ? 'py-0.5' : 'py-1.5',
          )}
        >
          <View className="flex-1">
            <View className="flex-row flex-wrap items-baseline gap-x-1.5">
              <Text color={value ? 'foreground' : 'muted'} className="shrink">
                {value || emptyText}
              </Text>
              {detail ? (
                <Text variant="small" color="muted">
                  {detail}
                </Text>
              ) : null}
            </View>
            {description ? (
              <Text variant="small" color="muted" className="-mt-0.5">
                {description}
              </Text>
            ) : null}
          </View>
          {!isReadOnly && <Icon name={icon} size={18} color="muted" />}
        </View>
      </Pressable>
    </Field>
  )
}
