import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '../ui/icon-button'
import { Text } from '../ui/text'

interface ScreenHeaderProps {
  title: string
  subtitle?: string
  onBack?(): void
  action?: ReactNode
}

export function ScreenHeader({ title, subtitle, onBack, action }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation()

  return (
    <View className="min-h-[60px] flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-2">
      <View className="min-h-11 max-w-full flex-row items-center">
        {onBack && (
          <IconButton
            icon="chevron-back"
            label={t('back')}
            color="foreground"
            onPress={onBack}
            className="-ml-4"
          />
        )}
        <View className="shrink">
          <Text role="heading" variant={onBack ? 'heading' : 'title'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      {action}
    </View>
  )
}
