import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { HeroCard } from '@/components/ui/hero-card'
import { Icon, type IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { ConflictKind } from '../local-entry'

const ICONS: Record<ConflictKind, IconName> = {
  edited_elsewhere: 'swap-horizontal',
  released_elsewhere: 'lock-closed-outline',
  deleted_elsewhere: 'trash-outline',
  additional_time: 'stopwatch-outline',
  timer_already_recorded: 'stopwatch-outline',
  missing_after_restore: 'cloud-offline-outline',
  differs_after_restore: 'swap-horizontal',
}

export function ConflictSummary({ kind }: { kind: ConflictKind }): ReactElement {
  const { t } = useTranslation('sync')

  return (
    <HeroCard className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Icon name={ICONS[kind]} color="hero-foreground" />
        <Text
          role="heading"
          aria-level={2}
          weight="semibold"
          color="hero-foreground"
          className="flex-1"
        >
          {t(`situation.${kind}.heading`)}
        </Text>
      </View>
      <Text variant="dense" color="hero-muted">
        {t(`situation.${kind}.message`)}
      </Text>
    </HeroCard>
  )
}
