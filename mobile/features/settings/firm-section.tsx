import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListGroup } from '@/components/data/list-group'
import { Section } from '@/components/data/section'
import { SettingsRow } from '@/components/data/settings-row'
import { useFirmSettings } from '@/features/account/account-hooks'
import { getPolicyKey, hasRequirements } from '@/features/security/security-checks'

export function FirmSection(): ReactElement {
  const { t } = useTranslation('settings')
  const firm = useFirmSettings()

  return (
    <Section label={t('firm.section')}>
      <ListGroup>
        <SettingsRow
          icon="time-outline"
          label={t('firm.rounding')}
          value={t('firm.roundingValue', { minutes: firm.roundingMinutes })}
        />
        <SettingsRow
          icon="shield-checkmark-outline"
          label={t('firm.security')}
          value={t(`firm.policy.${hasRequirements(firm) ? getPolicyKey(firm) : 'none'}`)}
        />
      </ListGroup>
    </Section>
  )
}
