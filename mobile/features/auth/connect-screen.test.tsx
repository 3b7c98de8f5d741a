import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { connectFirm, fillField, findFirm, pressButton } from '@/test/app-actions'
import { renderApp } from '@/test/render-app'

test('a deep link without a session opens Firm connect', async () => {
  await renderApp({ isSignedIn: false, url: '/time/new' })

  expect(screen).toHavePathname('/connect')
})

test('the identifier " NorthGate " is accepted', async () => {
  const app = await renderApp({ isSignedIn: false })

  await findFirm(app, ' NorthGate ')

  expect(screen.getByText('Northgate Law LLP')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Continue to sign in' })).toBeEnabled()
})

test('a blank identifier gets an inline error', async () => {
  const app = await renderApp({ isSignedIn: false })

  await findFirm(app, '  ')

  expect(screen.getByText('Enter your firm’s identifier.')).toBeOnTheScreen()
})

test('an unknown identifier shows what to do next', async () => {
  const app = await renderApp({ isSignedIn: false })

  await findFirm(app, 'nowhere')

  expect(
    screen.getByText('Check the spelling, or ask your firm’s administrator.'),
  ).toBeOnTheScreen()
})

test('an unlicensed firm cannot continue', async () => {
  const app = await renderApp({ isSignedIn: false })

  await findFirm(app, 'lapsed')

  expect(screen.getByText('Your firm has no active licence')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Continue to sign in' })).toBeNull()
})

test('editing the identifier removes the verified firm', async () => {
  const app = await renderApp({ isSignedIn: false })
  await findFirm(app, 'northgate')

  await fillField(app, 'Firm identifier', 'southgate')
  await app.waitForIdle()

  expect(screen.queryByText('Northgate Law LLP')).toBeNull()
})

test('a lookup that failed offline can be retried', async () => {
  const app = await renderApp({ isSignedIn: false, isOnline: false })
  await findFirm(app, 'northgate')
  await app.goOnline()

  await pressButton(app, 'Retry')

  expect(screen.getByText('Northgate Law LLP')).toBeOnTheScreen()
})

test('a failed lookup is announced', async () => {
  const app = await renderApp({ isSignedIn: false, isOnline: false })

  await findFirm(app, 'northgate')

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'We couldn’t look up your firm. Check your connection and try again.',
  )
})

test('the connected firm is remembered after a relaunch', async () => {
  const app = await renderApp({ isSignedIn: false })
  await connectFirm(app)

  await app.relaunch()

  expect(screen).toHavePathname('/sign-in')
})

test('Change firm returns to Firm connect after a relaunch', async () => {
  const app = await renderApp({ isSignedIn: false })
  await connectFirm(app)
  await app.relaunch()

  await pressButton(app, 'Change firm')

  expect(screen).toHavePathname('/connect')
})
