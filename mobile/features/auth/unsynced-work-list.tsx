import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListGroup } from '@/components/data/list-group'
import { SettingsRow } from '@/components/data/settings-row'
import type { UnsyncedWork } from './unsynced-work'

const ICONS = {
  entries: 'document-text-outline',
  forms: 'create-outline',
  releases: 'paper-plane-outline',
  receipts: 'receipt-outline',
  timers: 'stopwatch-outline',
  preferences: 'settings-outline',
} as const

export function UnsyncedWorkList({ work }: { work: UnsyncedWork }): ReactElement {
  const { t } = useTranslation('auth')

  return (
    <ListGroup>
      {work.map(({ kind, count }) => (
        <SettingsRow
          key={kind}
          icon={ICONS[kind]}
          iconColor="destructive"
          label={t(`unsynced.${kind}`, { count })}
        />
      ))}
    </ListGroup>
  )
}
