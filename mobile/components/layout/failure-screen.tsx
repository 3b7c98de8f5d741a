import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/button'
import { IconTile } from '../ui/icon-tile'
import { useAnnouncement } from '../ui/use-announcement'
import { Intro } from './intro'
import { Screen } from './screen'

interface FailureScreenProps {
  title: string
  message: string
  onRetry(): void
}

/** Replaces the whole app when it cannot run. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation()
  useAnnouncement(title)

  return (
    <Screen footer={<Button label={t('retry')} onPress={onRetry} />}>
      <Intro graphic={<IconTile icon="alert-circle-outline" />} title={title} message={message} />
    </Screen>
  )
}
