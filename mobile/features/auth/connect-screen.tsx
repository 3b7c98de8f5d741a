import { useMutation } from '@tanstack/react-query'
import { createApiClient, isRefusal, type Firm } from '@tenths/api-client'
import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { Intro } from '@/components/layout/intro'
import { Screen } from '@/components/layout/screen'
import { Banner } from '@/components/ui/banner'
import { BrandMark } from '@/components/ui/brand-mark'
import { Button } from '@/components/ui/button'
import { ErrorBanner } from '@/components/ui/error-banner'
import { TextField } from '@/components/ui/text-field'
import { useReportSaveFailure } from '@/components/ui/use-report-save-failure'
import { useServices } from '@/services/services-context'
import { FirmLookupResult } from './firm-lookup-result'
import { useAuth } from './session-context'

const MAX_IDENTIFIER_LENGTH = 100

export function ConnectScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common'])
  const { apiUrl } = useServices()
  const { sessionStore, signInFlow } = useAuth()
  const reportSaveFailure = useReportSaveFailure()
  const [identifier, setIdentifier] = useState('')
  const [wasSubmittedEmpty, setWasSubmittedEmpty] = useState(false)
  const lookup = useMutation({
    mutationFn: (firmId: string) => createApiClient({ baseUrl: apiUrl }).getFirm(firmId),
    networkMode: 'always',
  })
  const licensedFirm = lookup.data?.licenceActive ? lookup.data : undefined

  function changeIdentifier(text: string): void {
    setIdentifier(text)
    setWasSubmittedEmpty(false)
    lookup.reset()
  }

  function findFirm(): void {
    const firmId = identifier.trim().toLowerCase()
    if (!firmId) return setWasSubmittedEmpty(true)
    Keyboard.dismiss()
    lookup.mutate(firmId)
  }

  async function continueToSignIn({ firmId, firmName }: Firm): Promise<void> {
    // An earlier failure can belong to another firm or user.
    signInFlow.cancelSignIn()
    try {
      await sessionStore.connectFirm({ firmId, firmName })
      router.navigate('/sign-in')
    } catch (error) {
      reportSaveFailure(error)
    }
  }

  function submitForm(): void {
    if (licensedFirm) void continueToSignIn(licensedFirm)
    else findFirm()
  }

  function getFieldError(): string | undefined {
    if (wasSubmittedEmpty) return t('connect.required')
    return isRefusal(lookup.error) ? t('connect.notFound') : undefined
  }

  return (
    <Screen
      footer={
        <Button
          label={t(licensedFirm ? 'connect.continue' : 'connect.findFirm')}
          isLoading={lookup.isPending}
          onPress={submitForm}
        />
      }
    >
      <Intro graphic={<BrandMark />} title={t('connect.title')} message={t('connect.tagline')} />
      <TextField
        label={t('connect.firmIdentifier')}
        value={identifier}
        onChangeText={changeIdentifier}
        onSubmitEditing={submitForm}
        error={getFieldError()}
        hint={lookup.data ? undefined : t('connect.hint')}
        maxLength={MAX_IDENTIFIER_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
      />
      {lookup.data && <FirmLookupResult firm={lookup.data} />}
      {isRefusal(lookup.error) && <Banner message={t('connect.notFoundHelp')} />}
      {lookup.isError && !isRefusal(lookup.error) && (
        <ErrorBanner
          icon="cloud-offline-outline"
          message={t('connect.unreachable')}
          action={{ label: t('common:retry'), onPress: findFirm }}
        />
      )}
    </Screen>
  )
}
