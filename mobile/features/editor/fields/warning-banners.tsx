import type { WarningType } from '@tenths/api-client'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useDebounce } from 'use-debounce'
import { Banner } from '@/components/ui/banner'
import { getEntryMinutes } from '@/features/rules/day-totals'
import { findWarnings } from '@/features/rules/warnings'
import { useEntrySelector } from '../use-entry-selector'
import { useFormContext } from '../use-form-context'

// "Call with client" lacks a subject only if the user stops typing there.
const WARNING_DELAY_MS = 700
const WARNINGS_FIXED_BY_SPLIT: readonly WarningType[] = ['block_billing', 'travel_combined']

export function WarningBanners({ onSplit }: { onSplit?: () => void }): ReactElement[] {
  const { t } = useTranslation(['rules', 'editor'])
  const context = useFormContext()
  const typedEntry = useEntrySelector((entry) => entry)
  const [entry] = useDebounce(typedEntry, WARNING_DELAY_MS)
  const client = context.codes.getClient(entry.clientId)
  const canSplit = onSplit && getEntryMinutes(entry) > 0
  const splitAction = canSplit ? { label: t('editor:actions.split'), onPress: onSplit } : undefined

  return findWarnings(entry, client, context.entries).map((warning) => (
    <Banner
      key={warning}
      tone="warning"
      message={t(`warnings.${warning}`, { client: client?.name })}
      action={WARNINGS_FIXED_BY_SPLIT.includes(warning) ? splitAction : undefined}
    />
  ))
}
