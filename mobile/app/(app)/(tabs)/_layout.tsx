import { Tabs } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { TAB_LABEL_LINE_HEIGHT, useTabBarStyle } from '@/components/layout/use-tab-bar-style'
import { Icon } from '@/components/ui/icon'
import { FONT_FAMILIES, useColors } from '@/lib/theme'

const TABS = [
  { routeName: 'index', titleKey: 'today', icon: 'today-outline', focusedIcon: 'today' },
  { routeName: 'entries', titleKey: 'entries', icon: 'list-outline', focusedIcon: 'list' },
  {
    routeName: 'settings',
    titleKey: 'settings',
    icon: 'settings-outline',
    focusedIcon: 'settings',
  },
] as const

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation('account')
  const colors = useColors()
  const tabBarStyle = useTabBarStyle()

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.semibold,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: TAB_LABEL_LINE_HEIGHT,
        },
        tabBarStyle,
      }}
    >
      {TABS.map(({ routeName, titleKey, icon, focusedIcon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(`tabs.${titleKey}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? focusedIcon : icon}
                size={22}
                color={focused ? 'link' : 'muted'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  )
}
