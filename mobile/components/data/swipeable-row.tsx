import { clsx } from 'clsx'
import { useRef, useState, type ReactElement, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import type { RowAction } from '../ui/action'
import { Icon } from '../ui/icon'
import { Text } from '../ui/text'

interface SwipeableRowProps {
  /** Revealed by a swipe to the left. */
  actions: readonly RowAction[]
  /** Revealed by a swipe to the right. */
  leadingActions?: readonly RowAction[]
  children: ReactNode
}

/** In a recycled list cell, key it by the item's id, or the next item appears swiped open. */
export function SwipeableRow({
  actions,
  leadingActions = [],
  children,
}: SwipeableRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null)
  const [isOpen, setIsOpen] = useState(false)

  function runAction(action: RowAction): void {
    swipeableRef.current?.close()
    action.onPress()
  }

  function renderActions(sideActions: readonly RowAction[]): ReactElement {
    return (
      <View aria-hidden={!isOpen} className="flex-row">
        {sideActions.map((action) => (
          <SwipeAction
            key={action.label}
            {...action}
            isDisabled={!isOpen}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    )
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      renderLeftActions={() => renderActions(leadingActions)}
      renderRightActions={() => renderActions(actions)}
    >
      <View className="bg-card">{children}</View>
    </Swipeable>
  )
}

function SwipeAction({
  label,
  icon,
  isDestructive,
  isDisabled,
  onPress,
}: RowAction & { isDisabled: boolean }): ReactElement {
  const color = isDestructive ? 'destructive' : 'link'

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'w-[76px] items-center justify-center gap-1 px-1 active:opacity-70',
        isDestructive ? 'bg-destructive-fill' : 'bg-tint',
      )}
    >
      <Icon name={icon} color={color} />
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={1.2}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  )
}
