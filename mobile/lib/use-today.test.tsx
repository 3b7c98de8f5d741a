import { act, screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import { renderWithServices } from '@/test/render-with-services'
import { createTestServices } from '@/test/test-services'
import { useToday } from './use-today'

function Today() {
  return <Text>{useToday()}</Text>
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 22, 23, 59) }))
afterEach(() => jest.useRealTimers())

test('the date changes at midnight', () => {
  renderWithServices(<Today />, createTestServices({ clock: () => new Date() }))

  act(() => jest.advanceTimersByTime(60_000))

  expect(screen.getByText('2027-01-23')).toBeOnTheScreen()
})

test('the date changes on return to the foreground', () => {
  const services = createTestServices()
  renderWithServices(<Today />, services)
  services.appState.setActive(false)
  services.setNow(new Date(2027, 0, 25, 9, 0))

  act(() => services.appState.setActive(true))

  expect(screen.getByText('2027-01-25')).toBeOnTheScreen()
})
