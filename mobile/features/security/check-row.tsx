import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { CheckResult } from './security-checks'

interface CheckRowProps {
  result: CheckResult
  /** Whether the screen offers Grant permission instead of the button that the other steps name. */
  needsPermission: boolean
}

export function CheckRow({ result, needsPermission }: CheckRowProps): ReactElement {
  const { t } = useTranslation('security')
  const { type, hasPassed } = result

  function getMessage(): string {
    if (hasPassed) return t(`checks.${type}.passed`)
    if (type === 'admin') return t('checks.admin.failed')
    if (needsPermission) return t(`checks.${type}.awaitingPermission`)
    return t(Platform.OS === 'ios' ? `checks.${type}.failedOnIos` : `checks.${type}.failed`)
  }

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
          {getMessage()}
        </Text>
      </View>
    </View>
  )
}
