import { renderHook } from '@testing-library/react-native'
import { setFontScale } from '@/test/font-scale'
import { usePhotoButtonLayout } from './use-photo-button-layout'

it.each([
  { arrangement: 'a wide row', fontScale: 1, expectedLayout: 'inline' },
  { arrangement: 'a narrow row', fontScale: 1.2, expectedLayout: 'dense' },
  { arrangement: 'a column', fontScale: 2, expectedLayout: 'inline' },
])('photo buttons in $arrangement are $expectedLayout', ({ fontScale, expectedLayout }) => {
  setFontScale(fontScale)

  const { result } = renderHook(usePhotoButtonLayout)

  expect(result.current).toBe(expectedLayout)
})
