import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAnnouncement } from '../ui/use-announcement'
import { EmptyState } from './empty-state'

interface ErrorStateProps {
  title?: string
  message: string
  onRetry(): void
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation()
  useAnnouncement(message)

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title}
      message={message}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  )
}
