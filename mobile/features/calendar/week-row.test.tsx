import { render, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { setFontScale } from '@/test/font-scale'
import { WeekRow } from './week-row'

it('extends into the page padding in a 320-point window', () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 320 } })

  render(<WeekRow>{null}</WeekRow>)

  expect(screen.root).toHaveStyle({ marginLeft: -10 })
})

it('stays within the page padding at 200% text size', () => {
  setFontScale(2)

  render(<WeekRow>{null}</WeekRow>)

  expect(screen.root).toHaveStyle({ marginLeft: -2 })
})
