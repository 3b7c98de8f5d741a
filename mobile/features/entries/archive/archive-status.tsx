import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ErrorState } from '@/components/data/error-state'
import { LoadingState } from '@/components/data/loading-state'
import { Banner } from '@/components/ui/banner'
import type { ArchiveRequest } from './use-archive-query'

/** Replaces content that cannot be shown without the archive. */
export function ArchivePlaceholder({ status, retry }: ArchiveRequest): ReactElement {
  const { t } = useTranslation('entries')

  if (status === 'loading') return <LoadingState />
  return (
    <ErrorState
      title={t(`archive.${status}.title`)}
      message={t(`archive.${status}.message`)}
      onRetry={retry}
    />
  )
}

/** Explains that the rows and totals on screen omit the archive. */
export function ArchiveBanner({ status, retry }: ArchiveRequest): ReactElement {
  const { t } = useTranslation(['entries', 'common'])

  if (status === 'loading') {
    return <Banner icon="cloud-download-outline" message={t('archive.loading')} />
  }
  return (
    <Banner
      tone="warning"
      message={t(`archive.${status}.banner`)}
      action={{ label: t('common:retry'), onPress: retry }}
    />
  )
}
