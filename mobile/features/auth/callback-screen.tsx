import { useFocusEffect, useLocalSearchParams } from 'expo-router'
import { useCallback, type ReactElement } from 'react'
import { Screen } from '@/components/layout/screen'
import { useGoBack } from '@/lib/use-go-back'
import { useAuth } from './session-context'

/**
 * Receives the sign-in redirect when it arrives as a deep link: on Android, and after the app was
 * killed while the browser was open. It leaves at once, and the screen below shows the progress.
 */
export function CallbackScreen(): ReactElement {
  const { signInFlow } = useAuth()
  const { code, state } = useLocalSearchParams()
  const goBack = useGoBack()

  useFocusEffect(
    useCallback(() => {
      if (typeof code === 'string' && typeof state === 'string') {
        void signInFlow.completeSignIn({ code, state })
      }
      goBack()
    }, [code, goBack, state, signInFlow]),
  )

  return <Screen isScrollable={false} />
}
