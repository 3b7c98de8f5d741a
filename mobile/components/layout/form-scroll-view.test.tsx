import { fireEvent, screen } from '@testing-library/react-native'
import type { ReactNode } from 'react'
import { ScrollView, TextInput } from 'react-native'
import { renderWithServices } from '@/test/render-with-services'
import { Sheet } from '../ui/sheet'
import { TextField } from '../ui/text-field'
import { FormScrollView } from './form-scroll-view'

const INPUT_TOP = 300
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo)

function resizeViewport(height: number) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } })
}

function resizeInput(height: number) {
  jest
    .mocked(TextInput.prototype.measureLayout)
    .mockImplementation((_ancestor, onSuccess) => onSuccess(0, INPUT_TOP, 358, height))
  fireEvent(screen.getByLabelText('Narrative'), 'layout', { nativeEvent: { layout: { height } } })
}

function renderForm(viewportHeight: number, field: ReactNode = <TextField label="Narrative" />) {
  renderWithServices(<FormScrollView>{field}</FormScrollView>)
  resizeViewport(viewportHeight)
  resizeInput(64)
}

function focusInput() {
  fireEvent(screen.getByLabelText('Narrative'), 'focus')
}

beforeEach(() => jest.clearAllMocks())

test('focusing a visible field does not scroll', () => {
  renderForm(600)

  focusInput()

  expect(scrollTo).not.toHaveBeenCalled()
})

test('the focused field is scrolled into view when the keyboard shrinks the viewport', () => {
  renderForm(600)
  focusInput()

  resizeViewport(300)

  expect(scrollTo.mock.calls).toEqual([[{ y: 96 }]])
})

test('a field focused while the keyboard is open is scrolled into view', () => {
  renderForm(320)

  focusInput()

  expect(scrollTo.mock.calls).toEqual([[{ y: 76 }]])
})

test('the focused field stays in view as it grows', () => {
  renderForm(400)
  focusInput()

  resizeInput(128)

  expect(scrollTo.mock.calls).toEqual([[{ y: 60 }]])
})

test('a field in a sheet does not scroll the form behind it', () => {
  renderForm(
    300,
    <Sheet isOpen size="full" title="Note" onClose={jest.fn()}>
      <TextField label="Narrative" />
    </Sheet>,
  )

  focusInput()

  expect(scrollTo).not.toHaveBeenCalled()
})
