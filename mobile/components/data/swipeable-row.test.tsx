import { act, fireEvent, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { renderWithServices } from '@/test/render-with-services'
import { Text } from '../ui/text'
import { SwipeableRow } from './swipeable-row'

function renderRow(onPress = jest.fn()) {
  renderWithServices(
    <SwipeableRow actions={[{ label: 'Delete', icon: 'trash-outline', onPress }]}>
      <Text>Patent Appeal</Text>
    </SwipeableRow>,
  )
}

async function swipeRow(translationX: number) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('row-swipe'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ])
    await jest.advanceTimersByTimeAsync(500)
  })
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('a closed row has no action buttons', () => {
  renderRow()

  expect(screen.queryByRole('button')).not.toBeOnTheScreen()
})

test('a swipe reveals an action that can be pressed', async () => {
  const onPress = jest.fn()
  renderRow(onPress)

  await swipeRow(-60)
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }))

  expect(onPress).toHaveBeenCalledTimes(1)
})

test('a short swipe leaves the row closed', async () => {
  renderRow()

  await swipeRow(-20)

  expect(screen.queryByRole('button')).not.toBeOnTheScreen()
})
