import { clsx } from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import type { RowAction } from '../ui/action'
import { Icon } from '../ui/icon'
import { Text } from '../ui/text'
import { useSwipe } from './use-swipe'

const ACTION_WIDTH_POINTS = 76

interface SwipeableRowProps {
  /** A change closes the row, because a list reuses it for another item. */
  itemId: string
  /** Revealed by a swipe to the left. */
  trailingActions: readonly RowAction[]
  /** Revealed by a swipe to the right. */
  leadingActions?: readonly RowAction[]
  onLongPress?(): void
  children: ReactNode
}

/** Does not use ReanimatedSwipeable, whose right panel covers the buttons of its left panel. */
export function SwipeableRow({
  itemId,
  trailingActions,
  leadingActions = [],
  onLongPress,
  children,
}: SwipeableRowProps): ReactElement {
  const { t } = useTranslation()
  const { revealedSide, rowStyle, panGesture, closeRow } = useSwipe(
    itemId,
    -trailingActions.length * ACTION_WIDTH_POINTS,
    leadingActions.length * ACTION_WIDTH_POINTS,
  )

  const longPressGesture = Gesture.LongPress()
    .withTestId('row-long-press')
    .enabled(onLongPress !== undefined && revealedSide === null)
    .runOnJS(true)
    .onStart(() => onLongPress?.())

  function runAction(action: RowAction): void {
    closeRow()
    action.onPress()
  }

  function renderAction(action: RowAction): ReactElement {
    return <SwipeAction key={action.label} {...action} onPress={() => runAction(action)} />
  }

  return (
    <View className="overflow-hidden">
      {revealedSide === 'leading' && (
        <View className="absolute inset-0 flex-row">{leadingActions.map(renderAction)}</View>
      )}
      {revealedSide === 'trailing' && (
        <View className="absolute inset-0 flex-row justify-end">
          {trailingActions.map(renderAction)}
        </View>
      )}
      <GestureDetector gesture={Gesture.Race(panGesture, longPressGesture)} touchAction="pan-y">
        <Animated.View style={rowStyle}>
          <View className="bg-card">{children}</View>
          {revealedSide && (
            <Pressable
              role="button"
              aria-label={t('close')}
              onPress={closeRow}
              className="absolute inset-0"
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  )
}

function SwipeAction({ label, icon, isDestructive, onPress }: RowAction): ReactElement {
  const color = isDestructive ? 'destructive' : 'link'

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      testID="swipe-action"
      style={{ width: ACTION_WIDTH_POINTS }}
      className={clsx(
        'items-center justify-center gap-1 px-1 active:opacity-70',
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
