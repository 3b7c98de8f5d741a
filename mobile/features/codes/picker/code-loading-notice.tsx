import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { useAccount } from '@/features/account/account-context'
import { useObservable } from '@/lib/use-observable'
import { useCodes } from '../use-codes'

/** Explains why search results can be incomplete. */
export function CodeLoadingNotice(): ReactElement {
  const { t } = useTranslation(['codes', 'common'])
  const { codeStore, syncEngine } = useAccount()
  const { loadFailed } = useCodes()
  const progress = useObservable(codeStore.downloadProgress)

  return (
    <View className="pt-3">
      {loadFailed ? (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('loadFailed')}
          action={{ label: t('common:retry'), onPress: syncEngine.requestSync }}
        />
      ) : (
        <Banner
          icon="cloud-download-outline"
          message={progress ? t('downloading', { ...progress }) : t('loading')}
        />
      )}
    </View>
  )
}
