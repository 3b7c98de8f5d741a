import { act, fireEvent, screen } from '@testing-library/react-native'
import { Keyboard, Modal, Platform, TextInput } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { renderWithServices } from '@/test/render-with-services'
import { Sheet } from './sheet'
import { TextField } from './text-field'

function renderSheet(onClose = jest.fn()) {
  renderWithServices(
    <Sheet isOpen title="Daily goal" onClose={onClose}>
      <TextField label="Hours a day" autoFocus />
    </Sheet>,
  )
}

async function dragSheet(translationY: number) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('sheet-drag'), [{ state: State.END, translationY }])
    await jest.advanceTimersByTimeAsync(0)
  })
  await act(() => jest.advanceTimersByTimeAsync(500))
}

beforeEach(() => {
  jest.clearAllMocks()
  jest.useFakeTimers()
})
afterEach(() => jest.useRealTimers())

test('opening a sheet dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')

  renderSheet()

  expect(dismissKeyboard).toHaveBeenCalledTimes(1)
})

test('on Android, an auto-focused field is focused after the sheet has opened', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android')
  renderSheet()
  platform.restore()

  act(() => jest.advanceTimersByTime(250))

  expect(screen.getByLabelText('Hours a day')).toHaveProp('autoFocus', false)
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1)
})

test('Android Back closes the sheet', async () => {
  const onClose = jest.fn()
  renderSheet(onClose)

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')
  await act(() => jest.advanceTimersByTimeAsync(500))

  expect(onClose).toHaveBeenCalledTimes(1)
})

test('a sheet that its owner keeps open can be dismissed again', async () => {
  const onClose = jest.fn()
  renderSheet(onClose)
  await dragSheet(120)

  await dragSheet(120)

  expect(onClose).toHaveBeenCalledTimes(2)
})

test('a long drag closes the sheet', async () => {
  const onClose = jest.fn()
  renderSheet(onClose)

  await dragSheet(120)

  expect(onClose).toHaveBeenCalledTimes(1)
})

test('a short drag leaves the sheet open', async () => {
  const onClose = jest.fn()
  renderSheet(onClose)

  await dragSheet(40)

  expect(onClose).not.toHaveBeenCalled()
})
