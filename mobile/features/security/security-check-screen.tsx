import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ListGroup } from '@/components/data/list-group'
import { Intro } from '@/components/layout/intro'
import { Screen } from '@/components/layout/screen'
import { Button } from '@/components/ui/button'
import { ButtonRow } from '@/components/ui/button-row'
import { ErrorBanner } from '@/components/ui/error-banner'
import { IconTile } from '@/components/ui/icon-tile'
import { LinkButton } from '@/components/ui/link-button'
import { useServices } from '@/services/services-context'
import { CheckRow } from './check-row'
import {
  findFailedCheck,
  getPolicyKey,
  type CheckResult,
  type SecurityPolicy,
} from './security-checks'

interface SecurityCheckScreenProps {
  policy: SecurityPolicy
  firmName: string
  results: readonly CheckResult[]
  runChecks(): Promise<CheckResult[]>
  onSignOut(): void
}

export function SecurityCheckScreen({
  policy,
  firmName,
  results,
  runChecks,
  onSignOut,
}: SecurityCheckScreenProps): ReactElement {
  const { t } = useTranslation(['security', 'common'])
  const { crashReporter, devicePolicy } = useServices()
  const [errorMessage, setErrorMessage] = useState<string>()
  const failedCheck = findFailedCheck(results)

  async function retryChecks(): Promise<void> {
    if (findFailedCheck(await runChecks())) setErrorMessage(t('stillBlocked'))
  }

  async function openSystemScreen(): Promise<void> {
    setErrorMessage(undefined)
    try {
      if (failedCheck === 'admin') {
        await devicePolicy.requestAdmin(t('adminPrompt', { firmName }))
        await runChecks()
      } else if (failedCheck === 'encryption') {
        await devicePolicy.openEncryptionSettings()
      } else {
        await devicePolicy.openPinSettings()
      }
    } catch (error) {
      crashReporter.recordError(error)
      setErrorMessage(t('settingsUnavailable'))
    }
  }

  const footer = (
    <>
      {errorMessage ? <ErrorBanner message={errorMessage} /> : null}
      <ButtonRow>
        <Button label={t('common:retry')} variant="secondary" onPress={retryChecks} />
        <Button
          label={failedCheck === 'admin' ? t('grantPermission') : t('openSettings')}
          onPress={openSystemScreen}
        />
      </ButtonRow>
    </>
  )

  return (
    <Screen footer={footer}>
      <Intro
        graphic={<IconTile icon="shield-checkmark-outline" />}
        title={t('title')}
        message={t(`explanation.${getPolicyKey(policy)}`, { firmName })}
      />
      <ListGroup>
        {results.map((result) => (
          <CheckRow key={result.type} result={result} needsPermission={failedCheck === 'admin'} />
        ))}
      </ListGroup>
      <View className="items-center py-3">
        <LinkButton label={t('signOut')} onPress={onSignOut} />
      </View>
    </Screen>
  )
}
