import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/ui/chip'
import { ChipRow } from '@/components/ui/chip-row'
import { useEntries } from '@/features/account/account-hooks'
import { findRecentTexts } from '@/features/rules/last-used'
import { useFormSelector } from '../editor-context'

export function RecentTexts({
  onSelect,
}: {
  onSelect: (text: string) => void
}): ReactElement | null {
  const { t } = useTranslation('editor')
  const entries = useEntries()
  const { matterId, kind } = useFormSelector((values) => ({
    matterId: values.matterId,
    kind: values.kind,
  }))
  const texts = findRecentTexts(entries, matterId, kind)
  if (texts.length === 0) return null

  return (
    <ChipRow>
      {texts.map((text) => (
        <Chip
          key={text}
          icon="time-outline"
          label={text}
          accessibilityLabel={t('useRecentText', { text })}
          onPress={() => onSelect(text)}
        />
      ))}
    </ChipRow>
  )
}
