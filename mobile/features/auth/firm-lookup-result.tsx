import type { Firm } from '@tenths/api-client'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { Icon } from '@/components/ui/icon'
import { useAnnouncement } from '@/components/ui/use-announcement'
import { FirmCard } from './firm-card'

export function FirmLookupResult({ firm }: { firm: Firm }): ReactElement {
  const { t } = useTranslation('auth')
  const { firmName, licenceActive } = firm
  const licenceText = t(licenceActive ? 'connect.licenceActive' : 'connect.licenceInactive')
  useAnnouncement(`${firmName}. ${licenceText}`)

  return (
    <View className="mt-2 gap-3">
      <FirmCard
        firmName={firmName}
        subtitle={licenceText}
        statusIcon={
          licenceActive ? (
            <Icon name="checkmark-circle" size={24} color="success" />
          ) : (
            <Icon name="close-circle" size={24} color="destructive" />
          )
        }
      />
      {!licenceActive && <Banner tone="destructive" message={t('connect.licenceHelp')} />}
    </View>
  )
}
