import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { Pressable } from 'react-native'
import type { Action } from './action'
import { Text, type TextColor } from './text'

// A field's control starts 6 points below its label, so a link there extends upwards instead.
const TARGET_CLASS_NAMES = {
  inline: '-my-[13px] py-[13px]',
  fieldLabel: '-mb-1.5 -mt-5 pb-1.5 pt-5',
}

interface LinkButtonProps extends Action {
  placement?: keyof typeof TARGET_CLASS_NAMES
  color?: TextColor
  size?: 'body' | 'small'
  accessibilityLabel?: string
}

/** Negative margins give the button a 44-point target while it occupies one line of text. */
export function LinkButton({
  label,
  onPress,
  placement = 'inline',
  color = 'link',
  size = 'body',
  accessibilityLabel = label,
}: LinkButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={clsx(
        '-mx-3 min-w-11 items-center px-3 active:opacity-60',
        TARGET_CLASS_NAMES[placement],
      )}
    >
      <Text variant={size} weight="semibold" color={color}>
        {label}
      </Text>
    </Pressable>
  )
}
