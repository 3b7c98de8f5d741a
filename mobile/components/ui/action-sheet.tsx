import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { ListGroup } from '../data/list-group'
import type { RowAction } from './action'
import { Icon } from './icon'
import { Sheet, type SheetProps } from './sheet'
import { Text } from './text'

interface ActionSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'description'
> {
  actions: readonly RowAction[]
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  function runAction(action: RowAction): void {
    sheetProps.onClose()
    action.onPress()
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map((action) => (
          <Pressable
            key={action.label}
            role="button"
            aria-label={action.label}
            accessibilityHint={action.hint}
            onPress={() => runAction(action)}
            className="min-h-12 flex-row items-center gap-3 px-3.5 py-2 active:bg-surface"
          >
            <Icon name={action.icon} color={action.isDestructive ? 'destructive' : 'muted'} />
            <View className="flex-1">
              <Text color={action.isDestructive ? 'destructive' : 'foreground'}>
                {action.label}
              </Text>
              {action.hint ? (
                <Text variant="small" color="muted">
                  {action.hint}
                </Text>
              ) : null}
            </View>
          </Pressable>
        ))}
      </ListGroup>
    </Sheet>
  )
}
