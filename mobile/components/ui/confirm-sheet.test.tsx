import { act, fireEvent, screen } from '@testing-library/react-native'
import { Modal } from 'react-native'
import type { PanGesture } from 'react-native-gesture-handler'
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { renderWithServices } from '@/test/render-with-services'
import { ConfirmSheet } from './confirm-sheet'

function renderLoadingSheet(onClose = jest.fn()) {
  renderWithServices(
    <ConfirmSheet
      isOpen
      isLoading
      title="Sign out?"
      confirmLabel="Yes, sign out"
      onConfirm={jest.fn()}
      onClose={onClose}
    />,
  )
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('while the confirmed action runs', () => {
  test('Cancel is disabled', () => {
    renderLoadingSheet()

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled()
  })

  test('Android Back does not close the sheet', async () => {
    const onClose = jest.fn()
    renderLoadingSheet(onClose)

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')
    await act(() => jest.advanceTimersByTimeAsync(500))

    expect(onClose).not.toHaveBeenCalled()
  })

  test('the drag gesture is disabled', () => {
    renderLoadingSheet()

    expect((getByGestureTestId('sheet-drag') as PanGesture).config.enabled).toBe(false)
  })
})
