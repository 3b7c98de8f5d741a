import { fireEvent, screen } from '@testing-library/react-native'
import { renderWithServices } from '@/test/render-with-services'
import { createTestServices } from '@/test/test-services'
import { ErrorBoundary } from './error-boundary'

test('a render error is sent to the crash reporter', () => {
  const services = createTestServices()

  renderWithServices(
    <ErrorBoundary error={new Error('render failed')} retry={jest.fn()} />,
    services,
  )

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(new Error('render failed'))
})

test('Retry renders the app again', () => {
  const retry = jest.fn()
  renderWithServices(<ErrorBoundary error={new Error('render failed')} retry={retry} />)

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }))

  expect(retry).toHaveBeenCalledTimes(1)
})
