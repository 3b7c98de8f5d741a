import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ListGroup } from './list-group'

const ROW_COUNT = 3

/** A skeleton in the shape of a list. */
export function LoadingState(): ReactElement {
  const { t } = useTranslation()

  return (
    <View accessible role="progressbar" aria-label={t('loading')} aria-busy>
      <ListGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} className="gap-2.5 p-3.5">
            <View className="h-3.5 w-1/2 rounded-full bg-border" />
            <View className="h-3 w-4/5 rounded-full bg-surface" />
          </View>
        ))}
      </ListGroup>
    </View>
  )
}
