import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListGroup } from '@/components/data/list-group'
import { Section } from '@/components/data/section'
import { SettingsRow } from '@/components/data/settings-row'
import { Chip } from '@/components/ui/chip'
import { useSyncStatus } from '@/features/account/account-hooks'
import { getSyncProblem } from '@/features/account/sync-problem'
import { useManualSync } from '@/features/account/use-manual-sync'
import { useUnsentReceipts } from '@/features/receipts/use-unsent-receipts'
import type { SyncStatus } from '@/features/sync/sync-status'
import { useFormatters } from '@/lib/use-formatters'
import { useCurrentMinute } from './use-current-minute'

const APPEARANCES = {
  upToDate: { icon: 'cloud-done-outline', iconColor: 'success' },
  syncing: { icon: 'sync-outline', iconColor: 'link' },
  waiting: { icon: 'cloud-upload-outline', iconColor: 'warning' },
  receiptsWaiting: { icon: 'cloud-upload-outline', iconColor: 'warning' },
  offline: { icon: 'cloud-offline-outline', iconColor: 'muted' },
  unauthorized: { icon: 'log-in-outline', iconColor: 'warning' },
  licence: { icon: 'lock-closed-outline', iconColor: 'warning' },
  failed: { icon: 'warning-outline', iconColor: 'warning' },
} as const

export function SyncSection(): ReactElement {
  const { t } = useTranslation('settings')
  const { formatTimeAgo } = useFormatters()
  const { isSyncing, requestSync } = useManualSync()
  const status = useSyncStatus()
  const receiptCount = useUnsentReceipts().length
  const now = useCurrentMinute()
  const summary = isSyncing ? 'syncing' : summarizeStatus(status, receiptCount)
  const count = summary === 'receiptsWaiting' ? receiptCount : status.unsyncedEntryCount

  function describeLastSync(lastSyncedAt: Date): string {
    return differenceInMinutes(now, lastSyncedAt) < 1
      ? t('sync.lastSyncedJustNow')
      : t('sync.lastSynced', { timeAgo: formatTimeAgo(lastSyncedAt, now) })
  }

  return (
    <Section label={t('sync.section')}>
      <ListGroup>
        <SettingsRow
          {...APPEARANCES[summary]}
          label={t(`sync.summary.${summary}`, { count })}
          description={
            status.lastSyncedAt ? describeLastSync(new Date(status.lastSyncedAt)) : undefined
          }
          trailing={
            <Chip
              label={t('sync.syncNow')}
              variant="tint"
              isDisabled={summary === 'syncing' || summary === 'unauthorized'}
              onPress={requestSync}
            />
          }
        />
      </ListGroup>
    </Section>
  )
}

function summarizeStatus(status: SyncStatus, receiptCount: number): keyof typeof APPEARANCES {
  const problem = getSyncProblem(status)
  if (problem) return problem
  if (status.unsyncedEntryCount > 0) return 'waiting'
  return receiptCount > 0 ? 'receiptsWaiting' : 'upToDate'
}
