import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/layout/screen'
import { Button } from '@/components/ui/button'
import { StatusBanners } from '@/features/account/status-banners'
import { SignOutSheet } from '@/features/auth/sign-out-sheet'
import { AboutSection } from './about-section'
import { FirmSection } from './firm-section'
import { ProfileCard } from './profile-card'
import { SyncSection } from './sync-section'
import { TimeEntrySection } from './time-entry-section'

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth'])
  const [isSignOutOpen, setIsSignOutOpen] = useState(false)

  return (
    <Screen title={t('title')} hasTabBar>
      <StatusBanners />
      <ProfileCard />
      <SyncSection />
      <TimeEntrySection />
      <FirmSection />
      <AboutSection />
      <Button
        label={t('auth:signOut.action')}
        variant="destructive"
        onPress={() => setIsSignOutOpen(true)}
      />
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  )
}
