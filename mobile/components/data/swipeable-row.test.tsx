import { act, fireEvent, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { renderWithServices } from '@/test/render-with-services'
import { Text } from '../ui/text'
import { SwipeableRow } from './swipeable-row'

function Row({ itemId = 'entry-1', onPress = jest.fn() }) {
  return (
    <SwipeableRow
      itemId={itemId}
      trailingActions={[{ label: 'Delete', icon: 'trash-outline', onPress }]}
    >
      <Text>Patent Appeal</Text>
    </SwipeableRow>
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
  renderWithServices(<Row />)

  expect(screen.queryByRole('button')).not.toBeOnTheScreen()
})

test('a swipe reveals an action that can be pressed', async () => {
  const onPress = jest.fn()
  renderWithServices(<Row onPress={onPress} />)

  await swipeRow(-60)
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }))

  expect(onPress).toHaveBeenCalledTimes(1)
})

test('a short swipe leaves the row closed', async () => {
  renderWithServices(<Row />)

  await swipeRow(-20)

  expect(screen.queryByRole('button')).not.toBeOnTheScreen()
})

test('a swipe back closes the row', async () => {
  renderWithServices(<Row />)
  await swipeRow(-60)

  await swipeRow(20)

  expect(screen.queryByRole('button')).not.toBeOnTheScreen()
})

test('a further short swipe leaves the row open', async () => {
  renderWithServices(<Row />)
  await swipeRow(-60)

  await swipeRow(-20)

  expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen()
})

test('a row that is reused for another item is closed', async () => {
  renderWithServices(<Row itemId="entry-1" />)
  await swipeRow(-60)

  screen.rerender(<Row itemId="entry-2" />)

  expect(screen.queryByRole('button')).not.toBeOnTheScreen()
})
