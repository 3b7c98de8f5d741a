import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { renderWithServices } from '@/test/render-with-services'
import { DateField } from './date-field'
import { PickerField } from './picker-field'
import { SwitchRow } from './switch-row'
import { TextField } from './text-field'
import { TimeField } from './time-field'

function pickValue(fieldName: RegExp, value: string) {
  fireEvent.press(screen.getByRole('button', { name: fieldName }))
  fireEvent.changeText(screen.getByLabelText('New value'), value)
  fireEvent.press(screen.getByRole('button', { name: 'Done' }))
}

test('an inline error is announced', () => {
  renderWithServices(<TextField label="Hours" error="Enter the hours." />)

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter the hours.')
})

test('an error replaces the hint', () => {
  renderWithServices(<TextField label="Hours" hint="For example 0.5" error="Enter the hours." />)

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the hours.')
  expect(screen.queryByText('For example 0.5')).not.toBeOnTheScreen()
})

test('an emphasized field is styled from the tokens', () => {
  renderWithServices(<TextField label="Hours" isEmphasized />)

  expect(screen.getByLabelText('Hours')).toHaveStyle({
    fontFamily: 'IBMPlexSans_600SemiBold',
    fontSize: 19,
  })
})

test('a read-only text field cannot be edited', () => {
  renderWithServices(<TextField label="Narrative" isReadOnly />)

  expect(screen.getByLabelText('Narrative')).toBeDisabled()
})

test('an empty read-only text field shows None instead of its placeholder', () => {
  renderWithServices(<TextField label="Note" placeholder="What you did" isReadOnly />)

  expect(screen.getByPlaceholderText('None')).toBeOnTheScreen()
})

test('a read-only picker cannot be opened', () => {
  renderWithServices(<PickerField label="Client" value="Alder" isReadOnly onPress={jest.fn()} />)

  expect(screen.getByRole('button', { name: 'Client, Alder' })).toBeDisabled()
})

test('a picker has its detail as its accessibility hint', () => {
  renderWithServices(
    <PickerField label="Client" value="Alder" detail="10234" onPress={jest.fn()} />,
  )

  expect(screen.getByHintText('10234')).toHaveAccessibleName('Client, Alder')
})

test('an empty read-only picker has None in its accessible name', () => {
  renderWithServices(<PickerField label="Task" isReadOnly onPress={jest.fn()} />)

  expect(screen.getByLabelText('Task, None')).toBeOnTheScreen()
})

test('a date field reports the picked work date', () => {
  const onChange = jest.fn()
  renderWithServices(<DateField label="Date" value="2027-01-22" onChange={onChange} />)

  pickValue(/^Date/, '2027-01-20')

  expect(onChange).toHaveBeenCalledWith('2027-01-20')
})

test('the picker closes once a value is picked', () => {
  renderWithServices(<DateField label="Date" value="2027-01-22" onChange={jest.fn()} />)

  pickValue(/^Date/, '2027-01-20')

  expect(screen.queryByLabelText('New value')).not.toBeOnTheScreen()
})

test('a date in another year shows its year', () => {
  renderWithServices(<DateField label="Date" value="2026-12-30" onChange={jest.fn()} />)

  expect(screen.getByRole('button', { name: 'Date, 30 Dec 2026' })).toBeOnTheScreen()
})

test('a time field reports the picked time', () => {
  const onChange = jest.fn()
  renderWithServices(<TimeField label="Start" value={null} onChange={onChange} />)

  pickValue(/^Start/, '09:05')

  expect(onChange).toHaveBeenCalledWith('09:05')
})

test('pressing a switch row reports the opposite value', () => {
  const onValueChange = jest.fn()
  renderWithServices(<SwitchRow label="Billable" value onValueChange={onValueChange} />)

  fireEvent.press(screen.getByRole('switch', { name: 'Billable', checked: true }))

  expect(onValueChange).toHaveBeenCalledWith(false)
})
