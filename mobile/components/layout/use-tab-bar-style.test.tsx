import { renderHook } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { setFontScale } from '@/test/font-scale'
import { useTabBarStyle } from './use-tab-bar-style'

test.each([
  ['android', 72],
  ['ios', 56],
] as const)('on %s, a doubled text size gives the tab bar a height of %i', (os, expectedHeight) => {
  setFontScale(2)
  const platform = jest.replaceProperty(Platform, 'OS', os)

  const { result } = renderHook(useTabBarStyle)
  platform.restore()

  expect(result.current.height).toBe(expectedHeight)
})
