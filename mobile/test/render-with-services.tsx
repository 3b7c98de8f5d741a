import { render } from '@testing-library/react-native'
import type { ReactElement, ReactNode } from 'react'
import { ToastProvider } from '@/components/ui/toast'
import type { Services } from '@/services/services'
import { ServicesContext } from '@/services/services-context'
import { createTestServices } from './test-services'

/** Renders one component with the providers that shared components need, and no router. */
export function renderWithServices(
  element: ReactElement,
  services: Services = createTestServices(),
) {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <ToastProvider>{children}</ToastProvider>
      </ServicesContext>
    )
  }

  return render(element, { wrapper: Providers })
}
