import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { renderWithServices } from '@/test/render-with-services'
import { AndroidDateTimePicker, DateTimePicker, IosDateTimePicker } from './date-time-picker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

const SELECTED_DATE = new Date(2027, 0, 20)
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 } }

function buildProps() {
  return {
    mode: 'date' as const,
    title: 'Date',
    value: new Date(2027, 0, 22),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  }
}

beforeEach(() => jest.clearAllMocks())

test('the Android dialog confirms the selected date', () => {
  const props = buildProps()
  renderWithServices(<AndroidDateTimePicker {...props} />)

  jest
    .mocked(DateTimePickerAndroid.open)
    .mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, SELECTED_DATE)

  expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE)
})

test('an Android dialog that fails to open is cancelled', () => {
  const props = buildProps()
  renderWithServices(<AndroidDateTimePicker {...props} />)

  jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onError?.(new Error('no activity'))

  expect(props.onCancel).toHaveBeenCalledTimes(1)
})

test('a re-render does not reopen the Android dialog', () => {
  renderWithServices(<AndroidDateTimePicker {...buildProps()} />)

  screen.rerender(<AndroidDateTimePicker {...buildProps()} />)

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
})

test('the iOS sheet confirms the selected date once, on Done', () => {
  const props = buildProps()
  renderWithServices(<IosDateTimePicker {...props} />)
  fireEvent(
    screen.UNSAFE_getByType(NativeDateTimePicker),
    'valueChange',
    CHANGE_EVENT,
    SELECTED_DATE,
  )

  fireEvent.press(screen.getByRole('button', { name: 'Done' }))

  expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE]])
})

test('the iOS sheet stays mounted while it slides out', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'ios')
  renderWithServices(<DateTimePicker {...buildProps()} isOpen />)

  screen.rerender(<DateTimePicker {...buildProps()} isOpen={false} />)
  platform.restore()

  expect(screen.getByTestId('sheet', { includeHiddenElements: true })).toBeOnTheScreen()
})
