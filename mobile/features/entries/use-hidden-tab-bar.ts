import { useNavigation } from 'expo-router'
import { useLayoutEffect } from 'react'
import { useTabBarStyle } from '@/components/layout/use-tab-bar-style'

export function useHiddenTabBar(isHidden: boolean): void {
  const navigation = useNavigation()
  const visibleStyle = useTabBarStyle()

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isHidden ? { display: 'none' } : visibleStyle })
  }, [navigation, isHidden, visibleStyle])
}
