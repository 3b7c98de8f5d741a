import type { EntryInput } from '@tenths/api-client'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/data/empty-state'
import { Screen } from '@/components/layout/screen'
import { useGoBack } from '@/lib/use-go-back'

export function MissingEntryScreen({ kind }: Pick<EntryInput, 'kind'>): ReactElement {
  const { t } = useTranslation('editor')
  const goBack = useGoBack()

  return (
    <Screen title={t(`title.${kind}`)} onBack={goBack}>
      <EmptyState
        icon="document-outline"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('missing.action'), onPress: goBack }}
      />
    </Screen>
  )
}
