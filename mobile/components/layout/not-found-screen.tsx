import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/button'
import { IconTile } from '../ui/icon-tile'
import { Intro } from './intro'
import { Screen } from './screen'

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation()

  return (
    <Screen footer={<Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />}>
      <Intro
        graphic={<IconTile icon="compass-outline" />}
        title={t('notFound.title')}
        message={t('notFound.message')}
      />
    </Screen>
  )
}
