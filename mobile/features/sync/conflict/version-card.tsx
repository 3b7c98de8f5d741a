import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { StatusBadge, type BadgeStatus } from '@/components/ui/status-badge'
import { Text } from '@/components/ui/text'
import { useIsCompact } from '@/lib/use-is-compact'
import type { ComparedField } from './compare-fields'

interface VersionCardProps {
  title: string
  caption: string
  status?: BadgeStatus
  /** Null if this version is a deletion. */
  fields: ComparedField[] | null
  isSelected: boolean
  /** Makes the card a radio button. */
  onSelect?: () => void
}

export function VersionCard(props: VersionCardProps): ReactElement {
  const { title, caption, status, fields, isSelected, onSelect } = props
  const { t } = useTranslation('sync')
  const className = clsx(
    'overflow-hidden rounded-control border bg-card',
    isSelected ? 'border-primary' : 'border-border',
  )

  const content = (
    <>
      <View
        className={clsx(
          'flex-row items-center gap-3 px-3.5 py-2.5',
          isSelected ? 'bg-tint' : 'bg-surface',
        )}
      >
        {onSelect && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'link' : 'muted'}
          />
        )}
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        </View>
        {status && <StatusBadge status={status} />}
      </View>
      <View className="gap-1 p-1.5">
        {fields ? (
          fields.map((field) => <FieldLine key={field.key} field={field} />)
        ) : (
          <Text className="p-2">{t('version.deleted')}</Text>
        )}
      </View>
    </>
  )

  // A hardware keyboard can scroll the screen only if its content has a tab stop.
  if (!onSelect)
    return (
      <View tabIndex={0} className={className}>
        {content}
      </View>
    )
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={clsx(className, 'active:opacity-70')}
    >
      {content}
    </Pressable>
  )
}

function FieldLine({ field }: { field: ComparedField }): ReactElement {
  const { t } = useTranslation('sync')
  const isCompact = useIsCompact()
  const { label, value, isDifferent } = field

  return (
    <View
      className={clsx(
        'rounded-lg px-2 py-1.5',
        !isCompact && 'flex-row items-baseline gap-2',
        isDifferent && 'bg-warning-fill',
      )}
    >
      <View className={isCompact ? 'flex-row flex-wrap items-baseline gap-x-2' : 'w-24'}>
        <Text variant="small" color="muted">
          {label}
        </Text>
        {isDifferent && (
          <Text variant="caption" weight="semibold" color="warning">
            {t('version.different')}
          </Text>
        )}
      </View>
      <Text
        variant="dense"
        color={value ? 'foreground' : 'muted'}
        className={clsx(!isCompact && 'flex-1')}
      >
        {value || t('version.empty')}
      </Text>
    </View>
  )
}
