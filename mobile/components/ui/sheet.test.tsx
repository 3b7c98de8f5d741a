import { act, fireEvent, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { Keyboard, Modal, Platform, TextInput } from 'react-native'
import { State, type PanGesture } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { renderWithServices } from '@/test/render-with-services'
import { Sheet } from './sheet'
import { SheetPresence } from './sheet-presence'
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

test('a sheet that its parent keeps open can be dismissed again', async () => {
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

test('a drag during the exit animation does not keep the sheet open', async () => {
  const onClose = jest.fn()
  renderSheet(onClose)
  const dragGesture = getByGestureTestId('sheet-drag') as PanGesture
  const endDrag = dragGesture.handlers.onEnd as (event: { translationY: number }) => void
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')

  endDrag({ translationY: 10 })
  await act(() => jest.advanceTimersByTimeAsync(500))

  expect(onClose).toHaveBeenCalledTimes(1)
})

describe('a sheet inside another', () => {
  function NestedSheets() {
    const [isInnerOpen, setIsInnerOpen] = useState(true)
    return (
      <Sheet isOpen title="Reminder" onClose={jest.fn()}>
        <Sheet isOpen={isInnerOpen} title="Time" onClose={() => setIsInnerOpen(false)} />
      </Sheet>
    )
  }

  test('presents no second Modal', () => {
    renderWithServices(<NestedSheets />)

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1)
  })

  test('hides the outer sheet from screen readers', () => {
    renderWithServices(<NestedSheets />)

    expect(screen.getByRole('heading')).toHaveTextContent('Time')
  })

  test('returns to the outer sheet on Android Back', async () => {
    renderWithServices(<NestedSheets />)

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')
    await act(() => jest.advanceTimersByTimeAsync(500))

    expect(screen.getByRole('heading')).toHaveTextContent('Reminder')
  })
})

describe('a sheet that its parent closes', () => {
  const INCLUDING_HIDDEN = { includeHiddenElements: true }

  function closeSheet(onClose = jest.fn()) {
    renderSheet(onClose)
    screen.rerender(<Sheet isOpen={false} title="" onClose={onClose} />)
  }

  function buildSiblings(openTitle: string) {
    return (
      <>
        <Sheet isOpen={openTitle === 'Release'} title="Release" onClose={jest.fn()} />
        <SheetPresence>
          {openTitle === 'Menu' && <Sheet isOpen title="Menu" onClose={jest.fn()} />}
        </SheetPresence>
      </>
    )
  }

  test('keeps its last content while it slides out', () => {
    closeSheet()

    expect(screen.getByText('Daily goal', INCLUDING_HIDDEN)).toBeOnTheScreen()
  })

  test('ignores touches while it slides out', () => {
    closeSheet()

    expect(screen.getByTestId('sheet', INCLUDING_HIDDEN)).toHaveStyle({ pointerEvents: 'none' })
  })

  test('is unmounted after 180 ms, without a call to onClose', async () => {
    const onClose = jest.fn()
    closeSheet(onClose)

    await act(() => jest.advanceTimersByTimeAsync(180))

    expect(screen.queryByTestId('sheet', INCLUDING_HIDDEN)).toBeNull()
    expect(onClose).not.toHaveBeenCalled()
  })

  test('slides out when it is removed from SheetPresence', () => {
    renderWithServices(buildSiblings('Menu'))

    screen.rerender(buildSiblings(''))

    expect(screen.getByText('Menu', INCLUDING_HIDDEN)).toBeOnTheScreen()
  })

  test('is unmounted at once when a sibling opens', () => {
    renderWithServices(buildSiblings('Menu'))

    screen.rerender(buildSiblings('Release'))

    expect(screen.getByTestId('sheet', INCLUDING_HIDDEN)).toHaveTextContent(/^Release/)
  })
})
