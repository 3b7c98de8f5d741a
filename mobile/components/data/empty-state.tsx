import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Action } from '../ui/action'
import { Button } from '../ui/button'
import type { IconName } from '../ui/icon'
import { IconTile } from '../ui/icon-tile'
import { Text } from '../ui/text'

interface EmptyStateProps {
  icon: IconName
  title?: string
  message: string
  action?: Action
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-3 px-2 py-5">
      <IconTile icon={icon} />
      <View className="gap-1 self-stretch">
        {title ? (
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
        ) : null}
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="secondary" className="min-w-36 max-w-full" />}
    </View>
  )
}
