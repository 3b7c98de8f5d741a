import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { Pressable } from 'react-native'
import type { Action } from './action'
import { Text, type TextColor } from './text'

interface LinkButtonProps extends Action {
  color?: TextColor
  size?: 'body' | 'small'
  isDisabled?: boolean
  accessibilityLabel?: string
  className?: string
}

/** Negative margins give the button a 44-point target while it occupies one line of text. */
export function LinkButton({
  label,
  onPress,
  color = 'link',
  size = 'body',
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: LinkButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        '-mx-3 -my-[13px] min-w-11 items-center px-3 py-[13px] active:opacity-60',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Text variant={size} weight="semibold" color={color}>
        {label}
      </Text>
    </Pressable>
  )
}
