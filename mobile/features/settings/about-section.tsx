import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListGroup } from '@/components/data/list-group'
import { Section } from '@/components/data/section'
import { SettingsRow } from '@/components/data/settings-row'
import { Sheet } from '@/components/ui/sheet'
import { useServices } from '@/services/services-context'

export function AboutSection(): ReactElement {
  const { t } = useTranslation('settings')
  const { appVersion } = useServices()
  const [isActivityOpen, setIsActivityOpen] = useState(false)

  return (
    <Section label={t('about.section')}>
      <ListGroup>
        <SettingsRow
          icon="pulse-outline"
          label={t('activity.title')}
          onPress={() => setIsActivityOpen(true)}
        />
        <SettingsRow
          icon="information-circle-outline"
          label={t('about.version')}
          value={appVersion}
        />
      </ListGroup>
      <Sheet
        isOpen={isActivityOpen}
        onClose={() => setIsActivityOpen(false)}
        title={t('activity.title')}
        description={t('activity.description')}
      >
        <ListGroup>
          <SettingsRow
            icon="pulse-outline"
            label={t('activity.usageTitle')}
            description={t('activity.usage')}
          />
          <SettingsRow
            icon="bug-outline"
            label={t('activity.crashTitle')}
            description={t('activity.crash')}
          />
          <SettingsRow
            icon="eye-off-outline"
            iconColor="success"
            label={t('activity.excludedTitle')}
            description={t('activity.excluded')}
          />
        </ListGroup>
      </Sheet>
    </Section>
  )
}
