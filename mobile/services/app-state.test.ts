import { AppState } from 'react-native'
import { appState } from './app-state'

jest.mock('react-native', () => ({
  AppState: { currentState: 'inactive', addEventListener: jest.fn() },
}))

test('an app that iOS reports as inactive is in the foreground', () => {
  expect(appState.isActive()).toBe(true)
})

test.each([
  ['active', [[true]]],
  ['background', [[false]]],
  ['inactive', []],
] as const)('a change to %s gives the listener calls %j', (state, expectedCalls) => {
  const listener = jest.fn()
  appState.subscribe(listener)
  const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall!

  emitChange(state)

  expect(listener.mock.calls).toEqual(expectedCalls)
})
