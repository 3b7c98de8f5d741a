import { clsx } from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { getSelectionProps } from '../ui/selection-props'

export interface RowFrameProps {
  /** Controls of their own. They are outside the row's press area, which screen readers merge. */
  trailing?: ReactNode
  onPress?(): void
  isSelected?: boolean
  accessibilityLabel?: string
}

/** The padding, press area and selected state that every kind of list row shares. */
export function RowFrame({
  trailing,
  onPress,
  isSelected,
  accessibilityLabel,
  children,
}: RowFrameProps & { children: ReactNode }): ReactElement {
  const contentClassName = clsx(
    'min-h-12 min-w-[50%] flex-1 flex-row items-center gap-3 py-2.5 pl-3.5',
    trailing ? 'pr-2' : 'pr-3.5',
  )

  return (
    <View className={clsx('flex-row flex-wrap justify-end', isSelected ? 'bg-tint' : 'bg-card')}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          {...getSelectionProps(isSelected)}
          onPress={() => onPress()}
          className={clsx(contentClassName, 'active:bg-surface')}
        >
          {children}
        </Pressable>
      ) : (
        <View accessible={accessibilityLabel !== undefined} className={contentClassName}>
          {children}
        </View>
      )}
      {trailing ? <View className="min-h-12 flex-row items-center pr-3.5">{trailing}</View> : null}
    </View>
  )
}
