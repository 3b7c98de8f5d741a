import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Intro } from '@/components/layout/intro'
import { Screen } from '@/components/layout/screen'
import { Button } from '@/components/ui/button'
import { IconTile } from '@/components/ui/icon-tile'
import { useAuth, useSignInState } from './session-context'
import { UnsyncedWorkList } from './unsynced-work-list'
import { useUnsyncedWork } from './use-unsynced-work'

interface UserSwitchGuardProps {
  userName: string
  children: ReactNode
}

/** Replaces the app with a confirmation, so that the second user does not see the first user's data. */
export function UserSwitchGuard({ userName, children }: UserSwitchGuardProps): ReactNode {
  const state = useSignInState()
  if (state.status !== 'confirmingUserSwitch') return children
  return (
    <UserSwitchScreen
      userName={userName}
      nextUserName={state.session.user.name}
      isConfirmed={state.isConfirmed}
    />
  )
}

interface UserSwitchScreenProps {
  userName: string
  nextUserName: string
  isConfirmed: boolean
}

function UserSwitchScreen({
  userName,
  nextUserName,
  isConfirmed,
}: UserSwitchScreenProps): ReactElement {
  const { t } = useTranslation('auth')
  const { signInFlow } = useAuth()
  const work = useUnsyncedWork()

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('switchUser.confirm')}
            variant="destructive"
            isLoading={isConfirmed}
            onPress={signInFlow.confirmUserSwitch}
          />
          <Button
            label={t('switchUser.cancel')}
            isDisabled={isConfirmed}
            onPress={signInFlow.cancelSignIn}
          />
        </>
      }
    >
      <Intro
        graphic={<IconTile icon="people-outline" />}
        title={t('switchUser.title')}
        message={t('switchUser.description', { userName, nextUserName })}
      />
      <UnsyncedWorkList work={work} />
    </Screen>
  )
}
