import { TZDate } from '@date-fns/tz'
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
// Differs from the zone of `Date`, as it does on Hermes after travel.
const SYSTEM_TIME_ZONE = 'Pacific/Pago_Pago'

function buildProps() {
  return {
    mode: 'date' as const,
    title: 'Date',
    value: new Date(2027, 0, 22),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  }
}

/** Returns what a native picker passes to `onValueChange` when `SELECTED_DATE` is tapped. */
function buildChangeArguments(timeZoneName = SYSTEM_TIME_ZONE) {
  const timestamp = new TZDate(2027, 0, 20, timeZoneName).getTime()
  return [{ nativeEvent: { timestamp, utcOffset: 0 } }, new Date(timestamp)] as const
}

function getShownDayOfMonth(value: Date, timeZoneName = SYSTEM_TIME_ZONE): number {
  return new TZDate(value, timeZoneName).getDate()
}

function getDialogOptions() {
  const options = jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
  if (!options) throw new Error('DateTimePickerAndroid.open was not called')
  return options
}

beforeEach(() => jest.clearAllMocks())

test('the Android dialog opens on the given date after a time zone change', () => {
  renderWithServices(<AndroidDateTimePicker {...buildProps()} />)

  const { value, timeZoneName } = getDialogOptions()

  expect(getShownDayOfMonth(value, timeZoneName)).toBe(22)
})

test('the Android dialog confirms the selected date', () => {
  const props = buildProps()
  renderWithServices(<AndroidDateTimePicker {...props} />)
  const { onValueChange, timeZoneName } = getDialogOptions()

  onValueChange?.(...buildChangeArguments(timeZoneName))

  expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE)
})

test('an Android dialog that fails to open is cancelled', () => {
  const props = buildProps()
  renderWithServices(<AndroidDateTimePicker {...props} />)

  getDialogOptions().onError?.(new Error('no activity'))

  expect(props.onCancel).toHaveBeenCalledTimes(1)
})

test('a re-render does not reopen the Android dialog', () => {
  renderWithServices(<AndroidDateTimePicker {...buildProps()} />)

  screen.rerender(<AndroidDateTimePicker {...buildProps()} />)

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
})

test('the iOS sheet opens on the given date after a time zone change', () => {
  renderWithServices(<IosDateTimePicker {...buildProps()} />)

  const { value, timeZoneName } = screen.UNSAFE_getByType(NativeDateTimePicker).props

  expect(getShownDayOfMonth(value, timeZoneName)).toBe(22)
})

test('the iOS sheet confirms the selected date once, on Done', () => {
  const props = buildProps()
  renderWithServices(<IosDateTimePicker {...props} />)
  const picker = screen.UNSAFE_getByType(NativeDateTimePicker)
  fireEvent(picker, 'valueChange', ...buildChangeArguments(picker.props.timeZoneName))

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
