import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { useState, type ReactElement } from 'react'
import { AccessibilityInfo, KeyboardAvoidingView, Modal } from 'react-native'
import { renderWithServices } from '@/test/render-with-services'
import { Screen } from '../layout/screen'
import { Button } from './button'
import { Sheet } from './sheet'
import { useToast } from './toast'
import type { Toast } from './toast-context'

function ToastButton(toast: Toast) {
  const showToast = useToast()
  return <Button label="Show" onPress={() => showToast({ ...toast })} />
}

function renderScreen(toast: Toast) {
  renderWithServices(<Screen footer={<ToastButton {...toast} />} />)
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }))
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('a toast disappears after its timeout', () => {
  renderScreen({ message: 'Draft saved' })
  pressButton('Show')
  const toast = screen.getByRole('alert', { name: 'Draft saved' })

  act(() => jest.advanceTimersByTime(3_500))

  expect(toast).not.toBeOnTheScreen()
})

test('a toast with an action stays longer', () => {
  renderScreen({ message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } })
  pressButton('Show')

  act(() => jest.advanceTimersByTime(7_000))

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen()
})

test('pressing the action runs it and hides the toast', () => {
  const onPress = jest.fn()
  renderScreen({ message: 'Deleted', action: { label: 'Undo', onPress } })
  pressButton('Show')

  pressButton('Undo')

  expect(onPress).toHaveBeenCalledTimes(1)
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
})

test('a toast that repeats the current message is announced again', () => {
  const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear()
  renderScreen({ message: 'Deleted' })
  pressButton('Show')

  pressButton('Show')

  expect(announceMessage.mock.calls).toEqual([['Deleted'], ['Deleted']])
})

test('a toast stays above the keyboard', () => {
  renderScreen({ message: 'Not saved', tone: 'error' })

  pressButton('Show')

  const keyboardAvoidingArea = within(screen.UNSAFE_getByType(KeyboardAvoidingView))
  expect(keyboardAvoidingArea.getByRole('alert')).toHaveTextContent('Not saved')
})

test('a toast appears above an open sheet', () => {
  renderWithServices(
    <Sheet isOpen title="Daily goal" onClose={jest.fn()}>
      <ToastButton message="Not saved" tone="error" />
    </Sheet>,
  )

  pressButton('Show')

  expect(within(screen.UNSAFE_getByType(Modal)).getByRole('alert')).toHaveTextContent('Not saved')
})

describe('a toast from before a sheet or screen opened', () => {
  const sheet = <Sheet isOpen title="Choose matter" size="full" onClose={jest.fn()} />
  const undoToast = { message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } }

  function OpenButton({ children }: { children: ReactElement }) {
    const [isOpen, setIsOpen] = useState(false)
    return isOpen ? children : <Button label="Open" onPress={() => setIsOpen(true)} />
  }

  function openAfterToast(toast: Toast, element: ReactElement) {
    renderWithServices(
      <>
        <Screen footer={<ToastButton {...toast} />} />
        <OpenButton>{element}</OpenButton>
      </>,
    )
    pressButton('Show')
    pressButton('Open')
  }

  it.each([
    ['sheet', sheet],
    ['screen', <Screen key="screen" />],
  ])('is hidden by the %s if it has no action and reports no error', (_name, element) => {
    openAfterToast({ message: 'Draft saved' }, element)

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
  })

  it('stays if it reports an error', () => {
    openAfterToast({ message: 'Not saved', tone: 'error' }, sheet)

    expect(screen.getByRole('alert')).toHaveTextContent('Not saved')
  })

  it('offers Undo for the whole timeout', () => {
    openAfterToast(undoToast, sheet)

    act(() => jest.advanceTimersByTime(7_999))

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen()
  })

  it('moves a full-height sheet down by its own height', () => {
    openAfterToast(undoToast, sheet)
    const getTopMargin = (): number =>
      screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }).props.style.minHeight
    const initialMargin = getTopMargin()

    fireEvent(screen.getByRole('button', { name: 'Undo' }), 'layout', {
      nativeEvent: { layout: { height: 48 } },
    })

    expect(getTopMargin() - initialMargin).toBe(48)
  })
})
