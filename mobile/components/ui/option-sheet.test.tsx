import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native'
import { Modal } from 'react-native'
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

test('Android Back closes the sheet', async () => {
  const { onClose } = await renderOptionSheet()

  await fireEventAsync(screen.UNSAFE_getByType(Modal), 'requestClose')

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1))
})

test('eight options have no search field', async () => {
  await renderOptionSheet({ optionCount: 8 })

  expect(screen.queryByRole('searchbox')).not.toBeOnTheScreen()
})

test('search ignores case and word order', async () => {
  await renderOptionSheet({ optionCount: 9 })

  await fireEventAsync.changeText(screen.getByRole('searchbox'), 'task l7')

  expect(screen.getByRole('button', { name: /Task$/ })).toHaveTextContent('L700 Task')
})

test('a search without matches says what to try', async () => {
  await renderOptionSheet({ optionCount: 9 })

  await fireEventAsync.changeText(screen.getByRole('searchbox'), 'appeal')

  expect(screen.getByText('No matches')).toBeOnTheScreen()
  expect(screen.getByText('Check the spelling, or try fewer words.')).toBeOnTheScreen()
})
