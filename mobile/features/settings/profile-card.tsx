import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'
import { useSettings } from '@/features/account/account-hooks'
import { TWO_COLUMN_MIN_WIDTH, useIsCompact } from '@/lib/use-is-compact'

export function ProfileCard(): ReactElement {
  const { firm, user } = useSettings()
  const isCompact = useIsCompact(TWO_COLUMN_MIN_WIDTH)

  return (
    <View className="flex-row items-center gap-3 rounded-control border border-border bg-card p-3.5">
      {!isCompact && (
        <View
          aria-hidden
          testID="avatar"
          className="h-12 w-12 items-center justify-center rounded-full bg-hero"
        >
          <Text weight="semibold" color="hero-foreground" allowFontScaling={false}>
            {getInitials(user.name)}
          </Text>
        </View>
      )}
      <View className="flex-1">
        <Text weight="semibold">{user.name}</Text>
        <Text variant="small" color="muted">
          {firm.firmName}
        </Text>
      </View>
    </View>
  )
}

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial)
  return `${first}${others.at(-1) ?? ''}`.toUpperCase()
}
