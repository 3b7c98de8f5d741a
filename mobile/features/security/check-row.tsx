import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { CheckResult } from './security-checks'

export function CheckRow({ result }: { result: CheckResult }): ReactElement {
  const { t } = useTranslation('security')
  const { type, hasPassed } = result
  const stepsKey =
    Platform.OS === 'ios' && type !== 'admin'
      ? (`checks.${type}.failedOnIos` as const)
      : (`checks.${type}.failed` as const)

  return (
    <View accessible className="flex-row gap-3 p-3.5">
      <Icon
        name={hasPassed ? 'checkmark-circle' : 'close-circle'}
        color={hasPassed ? 'success' : 'destructive'}
        size={24}
      />
      <View className="flex-1">
        <Text weight="semibold">{t(`checks.${type}.title`)}</Text>
        <Text variant="small" color="muted">
          {hasPassed ? t(`checks.${type}.passed`) : t(stepsKey)}
        </Text>
      </View>
    </View>
  )
}
