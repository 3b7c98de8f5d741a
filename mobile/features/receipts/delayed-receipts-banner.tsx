import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { useAccount } from '@/features/account/account-context'
import { isPending } from './receipt-status'
import { useUnsentReceipts } from './use-unsent-receipts'

export function DelayedReceiptsBanner(): ReactElement | null {
  const { t } = useTranslation(['receipts', 'common'])
  const { syncEngine } = useAccount()
  const statuses = useUnsentReceipts()
  if (!statuses.includes('delayed')) return null

  return (
    <Banner
      icon="cloud-upload-outline"
      title={t('delayed.title', { count: statuses.filter(isPending).length })}
      message={t('delayed.message')}
      action={{ label: t('common:retry'), onPress: syncEngine.requestSync }}
    />
  )
}
