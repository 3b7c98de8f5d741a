import { act, screen, userEvent } from '@testing-library/react-native'
import type { ComponentProps } from 'react'
import { Text } from '@/components/ui/text'
import type { DevicePolicyResults } from '@/dev/fake-device-policy'
import { renderWithServices } from '@/test/render-with-services'
import { createTestServices } from '@/test/test-services'
import { SecurityGuard } from './security-guard'

type GuardProps = Partial<ComponentProps<typeof SecurityGuard>>

const NO_POLICY = { requirePin: false, requireEncryption: false }
const PIN_POLICY = { requirePin: true, requireEncryption: false }

function buildGuard(overrides: GuardProps = {}) {
  return (
    <SecurityGuard
      policy={{ requirePin: true, requireEncryption: true }}
      firmName="Northgate Law LLP"
      onSignOut={jest.fn()}
      {...overrides}
    >
      <Text>Protected content</Text>
    </SecurityGuard>
  )
}

async function renderGuard(results: Partial<DevicePolicyResults>, props: GuardProps = {}) {
  const services = createTestServices()
  services.devicePolicy.isAdminSupported = true
  await services.devicePolicy.updateResults({ isAdminActive: true, isPinSet: true, ...results })
  renderWithServices(buildGuard(props), services)
  await screen.findByText(/^(Security check|Protected content)$/)
  return services
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }))
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('without a policy, the content renders on a phone without a PIN', async () => {
  await renderGuard({ isPinSet: false }, { policy: NO_POLICY })

  expect(screen.getByText('Protected content')).toBeOnTheScreen()
})

test('the content renders on a phone that meets the policy', async () => {
  await renderGuard({})

  expect(screen.getByText('Protected content')).toBeOnTheScreen()
})

test('the content is hidden until the first check has finished', async () => {
  renderWithServices(buildGuard())

  expect(screen.queryByText('Protected content')).not.toBeOnTheScreen()
  await screen.findByText('Security check')
})

test('a phone without a PIN is blocked and shown the steps', async () => {
  await renderGuard({ isPinSet: false })

  expect(screen.getByText(/Not set\. To add one/)).toBeOnTheScreen()
  expect(screen.queryByText('Protected content')).not.toBeOnTheScreen()
})

test('the explanation names only what the firm requires', async () => {
  await renderGuard({ isPinSet: false }, { policy: PIN_POLICY })

  expect(
    screen.getByText('Northgate Law LLP requires a locked phone to protect client information.'),
  ).toBeOnTheScreen()
})

test('Retry renders the content once a PIN is set', async () => {
  const { devicePolicy } = await renderGuard({ isPinSet: false })
  await devicePolicy.updateResults({ isPinSet: true })

  await pressButton('Retry')

  expect(await screen.findByText('Protected content')).toBeOnTheScreen()
})

test('Retry shows an error when the phone still fails', async () => {
  await renderGuard({ isPinSet: false })

  await pressButton('Retry')

  expect(await screen.findByText(/This phone isn’t ready yet/)).toBeOnTheScreen()
})

test('no step names Open phone settings while the button is Grant permission', async () => {
  await renderGuard({ isAdminActive: false, isPinSet: false, isStorageEncrypted: false })

  expect(
    screen.getByText('Not set. You’ll add one after granting the permission.'),
  ).toBeOnTheScreen()
  expect(screen.queryByText(/Open phone settings/)).not.toBeOnTheScreen()
})

test('granting the administrator permission renders the content without Retry', async () => {
  await renderGuard({ isAdminActive: false })

  await pressButton('Grant permission')

  expect(await screen.findByText('Protected content')).toBeOnTheScreen()
})

test.each([
  [{ isPinSet: false }, 'openPinSettings'],
  [{ isStorageEncrypted: false }, 'openEncryptionSettings'],
] as const)('with %j, Open phone settings calls %s', async (results, methodName) => {
  const { devicePolicy } = await renderGuard(results)
  const openSettings = jest.spyOn(devicePolicy, methodName)

  await pressButton('Open phone settings')

  expect(openSettings).toHaveBeenCalledTimes(1)
})

test('a settings screen that cannot be opened leads to the Settings app', async () => {
  const { devicePolicy } = await renderGuard({ isPinSet: false })
  jest.spyOn(devicePolicy, 'openPinSettings').mockRejectedValue(new Error('activity not found'))

  await pressButton('Open phone settings')

  expect(await screen.findByText(/Use your phone’s Settings app instead/)).toBeOnTheScreen()
})

test('a revoked permission locks the app on return to the foreground', async () => {
  const { appState, devicePolicy } = await renderGuard({})
  appState.setActive(false)
  await devicePolicy.updateResults({ isAdminActive: false })

  await act(async () => appState.setActive(true))

  expect(screen.getByRole('heading', { name: 'Security check' })).toBeOnTheScreen()
  expect(screen.queryByText('Protected content')).not.toBeOnTheScreen()
})

test('a change of the policy prop runs the checks again', async () => {
  await renderGuard({ isPinSet: false }, { policy: NO_POLICY })

  screen.rerender(buildGuard({ policy: PIN_POLICY }))

  expect(await screen.findByRole('heading', { name: 'Security check' })).toBeOnTheScreen()
})

test('a slow check of an earlier policy does not unlock the app', async () => {
  const { appState, devicePolicy } = await renderGuard(
    { isStorageEncrypted: false },
    { policy: PIN_POLICY },
  )
  const pendingChecks: ((isPinSet: boolean) => void)[] = []
  jest
    .spyOn(devicePolicy, 'isPinSet')
    .mockReturnValueOnce(new Promise((resolve) => pendingChecks.push(resolve)))
  appState.setActive(false)
  appState.setActive(true)
  await screen.rerenderAsync(buildGuard())

  await act(async () => pendingChecks.forEach((resolve) => resolve(true)))

  expect(screen.getByRole('heading', { name: 'Security check' })).toBeOnTheScreen()
})

test('a blocked user can sign out', async () => {
  const onSignOut = jest.fn()
  await renderGuard({ isPinSet: false }, { onSignOut })

  await pressButton('Sign out')

  expect(onSignOut).toHaveBeenCalledTimes(1)
})
