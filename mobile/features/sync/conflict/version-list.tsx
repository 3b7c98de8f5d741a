import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormatters } from '@/lib/use-formatters'
import type { EntryConflict } from '../local-entry'
import type { ConflictChoice } from '../resolve-conflict'
import { compareFields } from './compare-fields'
import { useVersionFields } from './use-version-fields'
import { VersionCard } from './version-card'

export type Side = ConflictChoice['keep']

interface VersionListProps {
  conflict: EntryConflict
  selectedSide: Side | null
  /** Omit it to show the versions without offering a choice between them. */
  onSelect?: (side: Side) => void
}

export function VersionList({ conflict, selectedSide, onSelect }: VersionListProps): ReactElement {
  const { t } = useTranslation('sync')
  const { formatDateTime } = useFormatters()
  const listFields = useVersionFields()
  const { kind, phoneVersion, serverVersion } = conflict
  const phoneFields = phoneVersion && listFields(phoneVersion)
  const serverFields = serverVersion && listFields(serverVersion)

  return (
    <View
      role={onSelect ? 'radiogroup' : 'group'}
      aria-label={t('version.group')}
      className="gap-3"
    >
      <VersionCard
        title={t('version.phone')}
        caption={t(conflict.wasReleased ? 'version.returnsAsDraft' : 'version.notSynced')}
        fields={phoneFields && compareFields(phoneFields, serverFields)}
        isSelected={selectedSide === 'phone'}
        onSelect={onSelect && (() => onSelect('phone'))}
      />
      {serverVersion && (
        <VersionCard
          title={t(kind === 'edited_elsewhere' ? 'version.otherDevice' : 'version.firm')}
          caption={t('version.savedAt', {
            time: formatDateTime(new Date(serverVersion.updatedAt)),
          })}
          status={serverVersion.status === 'draft' ? undefined : serverVersion.status}
          fields={serverFields && compareFields(serverFields, phoneFields)}
          isSelected={selectedSide === 'server'}
          onSelect={onSelect && (() => onSelect('server'))}
        />
      )}
    </View>
  )
}
