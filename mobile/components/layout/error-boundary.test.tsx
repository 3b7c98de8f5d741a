import { fireEvent, render, screen } from '@testing-library/react-native'
import { StatusBar } from 'react-native'
import { ServicesContext } from '@/services/services-context'
import { createTestServices } from '@/test/test-services'
import { ErrorBoundary } from './error-boundary'

/** The boundary replaces the root layout, so the layout's providers are absent. */
function renderBoundary({ services = createTestServices(), retry = jest.fn() }) {
  render(
    <ServicesContext value={services}>
      <ErrorBoundary error={new Error('render failed')} retry={retry} />
    </ServicesContext>,
  )
}

test('a render error is sent to the crash reporter', () => {
  const services = createTestServices()

  renderBoundary({ services })

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(new Error('render failed'))
})

test('Retry renders the app again', () => {
  const retry = jest.fn()
  renderBoundary({ retry })

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }))

  expect(retry).toHaveBeenCalledTimes(1)
})

test('the status bar is dark on the light background', () => {
  renderBoundary({})

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('dark-content')
})
