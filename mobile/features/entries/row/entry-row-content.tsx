import { clsx } from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View, type PressableProps } from 'react-native'
import { StatusBadge } from '@/components/ui/status-badge'
import { Text } from '@/components/ui/text'
import type { LocalEntry } from '@/features/sync/local-entry'
import { TWO_COLUMN_MIN_WIDTH, useIsCompact } from '@/lib/use-is-compact'
import { useEntryDisplay } from './use-entry-display'

interface EntryRowContentProps extends Omit<PressableProps, 'children'> {
  entry: LocalEntry
  leading?: ReactNode
  /** Reserves the bottom corner for a button that the caller positions over the row. */
  hasMenuButton?: boolean
}

export function EntryRowContent({
  entry,
  leading,
  hasMenuButton = false,
  className,
  ...pressableProps
}: EntryRowContentProps): ReactElement {
  const { t } = useTranslation(['entries', 'common'])
  const isStacked = useIsCompact(TWO_COLUMN_MIN_WIDTH)
  const { title, value, text, codes, reason, badge } = useEntryDisplay(entry)
  const reasonColor = badge === 'additionalTime' ? 'warning' : 'destructive'
  const labelParts = [title, value, t(`common:status.${badge}`), reason, codes, text]

  return (
    <Pressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      className={clsx('flex-row items-center gap-3 px-3.5 py-2.5 active:bg-surface', className)}
      {...pressableProps}
    >
      {leading}
      <View className="flex-1 gap-px">
        <View className={clsx('gap-x-3', !isStacked && 'flex-row')}>
          <Text
            weight="semibold"
            numberOfLines={isStacked ? 4 : 2}
            className={clsx(!isStacked && 'flex-1')}
          >
            {title}
          </Text>
          {(value !== '' || !isStacked) && (
            <Text weight="semibold" color={value ? 'foreground' : 'muted'}>
              {value || '–'}
            </Text>
          )}
        </View>
        <Text variant="small" color={text ? 'foreground' : 'muted'} numberOfLines={2}>
          {text || t(`row.noText.${entry.kind}`)}
        </Text>
        <View
          className={clsx(
            'gap-x-2 gap-y-1',
            isStacked ? 'items-start' : 'flex-row items-end',
            hasMenuButton && 'pr-7',
          )}
        >
          <Text
            variant="small"
            color={reason ? reasonColor : 'muted'}
            numberOfLines={reason || isStacked ? 3 : 1}
            className="shrink grow py-0.5"
          >
            {reason ?? codes}
          </Text>
          <StatusBadge status={badge} />
        </View>
      </View>
    </Pressable>
  )
}
