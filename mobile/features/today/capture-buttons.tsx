import { clsx } from 'clsx'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { useIsReadOnly } from '@/features/account/account-hooks'
import { getNewEntryHref } from '@/features/editor/entry-routes'
import { useIsCompact } from '@/lib/use-is-compact'
import type { WorkDate } from '@/lib/work-date'

/** The window widths, at the default text size, that the three labels need in each layout. */
const DENSE_MIN_WIDTH = 384
const TILES_MIN_WIDTH = 220

/** New entries are dated `date`. A timer is always dated by its start. */
export function CaptureButtons({ date }: { date: WorkDate }): ReactElement {
  const { t } = useTranslation('today')
  const isReadOnly = useIsReadOnly()
  const isStacked = useIsCompact(TILES_MIN_WIDTH)
  const rowLayout = useIsCompact(DENSE_MIN_WIDTH) ? 'tile' : 'dense'
  const sharedProps = {
    layout: isStacked ? 'inline' : rowLayout,
    isDisabled: isReadOnly,
    className: 'shrink grow',
  } as const

  return (
    <View className={clsx('gap-2', !isStacked && 'flex-row')}>
      <Button
        {...sharedProps}
        variant="secondary"
        icon="add"
        label={t('newTime')}
        onPress={() => router.navigate(getNewEntryHref('time', date))}
      />
      <Button
        {...sharedProps}
        variant="secondary"
        icon="receipt-outline"
        label={t('newExpense')}
        onPress={() => router.navigate(getNewEntryHref('expense', date))}
      />
      <Button
        {...sharedProps}
        icon="play"
        label={t('startTimer')}
        onPress={() => router.navigate('/timer/new')}
      />
    </View>
  )
}
