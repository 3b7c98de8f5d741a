import { AppState } from 'react-native'
import { appState } from './app-state'

jest.mock('react-native', () => ({
  AppState: { currentState: 'inactive', addEventListener: jest.fn() },
}))

test('an app that iOS reports as inactive is in the foreground', () => {
  expect(appState.isActive()).toBe(true)
})

test.each([
  [['inactive'], []],
  [['inactive', 'active'], []],
  [['inactive', 'background'], [[false]]],
  [['background', 'inactive'], [[false]]],
  [
    ['background', 'active'],
    [[false], [true]],
  ],
] as const)('the states %j give the listener calls %j', (states, expectedCalls) => {
  const listener = jest.fn()
  appState.subscribe(listener)
  const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall!

  for (const state of states) emitChange(state)

  expect(listener.mock.calls).toEqual(expectedCalls)
})
