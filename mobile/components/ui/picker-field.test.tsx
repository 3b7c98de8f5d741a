import { screen } from '@testing-library/react-native'
import { renderWithServices } from '@/test/render-with-services'
import { PickerField } from './picker-field'

test('an empty read-only picker has None in its accessible name', () => {
  renderWithServices(<PickerField label="Task" isReadOnly onPress={jest.fn()} />)

  expect(screen.getByLabelText('Task, None')).toBeOnTheScreen()
})
