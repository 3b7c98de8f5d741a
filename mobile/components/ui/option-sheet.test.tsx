import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native'
import { renderWithServices } from '@/test/render-with-services'
import { OptionSheet } from './option-sheet'

async function renderOptionSheet({ optionCount = 3 } = {}) {
  const handlers = { onSelect: jest.fn(), onClear: jest.fn(), onClose: jest.fn() }
  const options = Array.from({ length: optionCount }, (_, index) => ({
    value: `task-${index}`,
    label: `L${index}00 Task`,
  }))
  renderWithServices(
    <OptionSheet
      isOpen
      title="Choose task"
      options={options}
      selectedValue="task-1"
      {...handlers}
    />,
  )
  await screen.findByRole('button', { name: 'L100 Task' })
  return handlers
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('the current option is marked as selected', async () => {
  await renderOptionSheet()

  expect(screen.getByRole('button', { name: 'L100 Task' })).toBeSelected()
})

test('pressing an option selects it and closes the sheet', async () => {
  const { onSelect, onClose } = await renderOptionSheet()

  fireEvent.press(screen.getByRole('button', { name: 'L200 Task' }))

  expect(onSelect).toHaveBeenCalledWith('task-2')
  expect(onClose).toHaveBeenCalledTimes(1)
})

test('None clears the value', async () => {
  const { onClear, onSelect } = await renderOptionSheet()

  fireEvent.press(screen.getByRole('button', { name: 'None' }))

  expect(onClear).toHaveBeenCalledTimes(1)
  expect(onSelect).not.toHaveBeenCalled()
})

test('eight options have no search field', async () => {
  await renderOptionSheet({ optionCount: 8 })

  expect(screen.queryByRole('searchbox')).not.toBeOnTheScreen()
})

test('a search lists only the matching options', async () => {
  await renderOptionSheet({ optionCount: 9 })

  await fireEventAsync.changeText(screen.getByRole('searchbox'), 'L7')

  expect(screen.getByRole('button', { name: /Task$/ })).toHaveTextContent('L700 Task')
})

test('a search without matches says what to try', async () => {
  await renderOptionSheet({ optionCount: 9 })

  await fireEventAsync.changeText(screen.getByRole('searchbox'), 'appeal')

  expect(screen.getByText('No matches')).toBeOnTheScreen()
  expect(screen.getByText('Check the spelling, or try fewer words.')).toBeOnTheScreen()
})
