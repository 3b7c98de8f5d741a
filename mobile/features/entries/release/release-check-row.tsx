import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useTimers } from '@/features/account/account-hooks'
import { joinLabels } from '@/features/codes/code-labels'
import type { ReleaseCheck } from '@/features/rules/check-release'
import { isContinuedByTimer, isFromLongTimer } from '@/features/rules/entry-state'
import { useViolationMessage } from '@/features/rules/use-violation-message'
import { TWO_COLUMN_MIN_WIDTH, useIsCompact } from '@/lib/use-is-compact'
import { useEntryDisplay } from '../row/use-entry-display'
import { useDateLabels } from '../use-date-labels'
import { useValueLabels } from '../use-value-labels'

const NOTE_ICONS = { destructive: 'alert-circle-outline', warning: 'warning-outline' } as const

interface ReleaseCheckRowProps {
  check: ReleaseCheck
  showsDate: boolean
  onPress(): void
}

interface CheckNoteProps {
  tone: keyof typeof NOTE_ICONS
  message: string
}

export function ReleaseCheckRow({ check, showsDate, onPress }: ReleaseCheckRowProps): ReactElement {
  const { t } = useTranslation(['entries', 'editor', 'rules'])
  const { entry, previousMinutes, violations, warnings } = check
  const { title, value, text } = useEntryDisplay(entry)
  const { formatDuration } = useValueLabels()
  const { formatDate } = useDateLabels()
  const getViolationMessage = useViolationMessage()
  const isStacked = useIsCompact(TWO_COLUMN_MIN_WIDTH)
  const isContinued = isContinuedByTimer(entry, useTimers())

  function listNotes(): CheckNoteProps[] {
    const notes: CheckNoteProps[] = violations.map((violation) => ({
      tone: 'destructive',
      message: getViolationMessage(violation),
    }))
    if (isFromLongTimer(entry)) {
      notes.push({ tone: 'warning', message: t('editor:notices.longTimer') })
    }
    if (isContinued) notes.push({ tone: 'warning', message: t('release.continued') })
    if (previousMinutes !== null) {
      const previous = formatDuration(previousMinutes)
      notes.push({ tone: 'warning', message: t('release.rounded', { previous, current: value }) })
    }
    for (const warning of warnings) {
      const message = t(`rules:warnings.${warning}`, { client: entry.labels.clientName })
      notes.push({ tone: 'warning', message })
    }
    return notes
  }

  const notes = listNotes()
  const date = showsDate ? formatDate(entry.date) : undefined

  return (
    <Pressable
      role="button"
      aria-label={joinLabels([title, value, date, ...notes.map(({ message }) => message), text])}
      onPress={onPress}
      className="gap-1 px-3.5 py-2.5 active:bg-surface"
    >
      <View className="min-h-6 flex-row items-center gap-3">
        <View
          className={clsx(
            'flex-1 gap-x-3',
            !isStacked && ['flex-row', showsDate ? 'items-start' : 'items-center'],
          )}
        >
          <View className={clsx(!isStacked && 'flex-1')}>
            <Text weight="semibold" numberOfLines={isStacked ? 4 : 2}>
              {title}
            </Text>
            <Text variant="small" color="muted" numberOfLines={2}>
              {text || t(`row.noText.${entry.kind}`)}
            </Text>
          </View>
          <View className={isStacked ? 'flex-row flex-wrap items-baseline gap-x-3' : 'items-end'}>
            <Text weight="semibold">{value}</Text>
            {showsDate && (
              <Text variant="small" color="muted">
                {date}
              </Text>
            )}
          </View>
        </View>
        {notes.length > 0 && <Icon name="chevron-forward" size={16} color="muted" />}
      </View>
      {notes.map((note, index) => (
        <CheckNote key={index} {...note} />
      ))}
    </Pressable>
  )
}

function CheckNote({ tone, message }: CheckNoteProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={NOTE_ICONS[tone]} size={15} color={tone} />
      <Text variant="small" color={tone} className="flex-1">
        {message}
      </Text>
    </View>
  )
}
