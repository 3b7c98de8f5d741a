import { createObservable } from '@/lib/observable'
import { createFakeAppState, createFakeNetwork } from '@/test/fake-monitors'
import { startSyncTriggers } from './sync-triggers'

function startTriggers({ isActiveAtLaunch = true } = {}) {
  const appState = createFakeAppState({ isActive: isActiveAtLaunch })
  const network = createFakeNetwork({ isConnected: false })
  const editCount = createObservable(0)
  const openSockets = new Set<object>()
  const requestSync = jest.fn()

  const stopTriggers = startSyncTriggers(
    { token: 'token-1', subscribeToEdits: editCount.subscribe },
    {
      apiUrl: 'https://api.tenths.test',
      appState,
      network,
      createWebSocket() {
        const socket = {
          onopen: null,
          onmessage: null,
          onclose: null,
          close: (): void => void openSockets.delete(socket),
        }
        openSockets.add(socket)
        return socket
      },
    },
    requestSync,
  )
  return { appState, network, editCount, openSockets, requestSync, stopTriggers }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('consecutive edits request one sync', () => {
  const { editCount, requestSync } = startTriggers()

  editCount.setSnapshot(1)
  editCount.setSnapshot(2)
  jest.advanceTimersByTime(300)

  expect(requestSync).toHaveBeenCalledTimes(1)
})

test('reconnecting requests a sync', () => {
  const { network, requestSync } = startTriggers()

  network.setConnected(true)

  expect(requestSync).toHaveBeenCalledTimes(1)
})

test('reconnecting leaves one socket open', () => {
  const { network, openSockets } = startTriggers()

  network.setConnected(true)

  expect(openSockets.size).toBe(1)
})

test('entering the foreground requests a sync', () => {
  const { appState, requestSync } = startTriggers({ isActiveAtLaunch: false })

  appState.setActive(true)

  expect(requestSync).toHaveBeenCalledTimes(1)
})

test('leaving the foreground requests a sync', () => {
  const { appState, requestSync } = startTriggers()

  appState.setActive(false)

  expect(requestSync).toHaveBeenCalledTimes(1)
})

test('the socket is open only in the foreground', () => {
  const { appState, openSockets } = startTriggers({ isActiveAtLaunch: false })
  expect(openSockets.size).toBe(0)

  appState.setActive(true)
  expect(openSockets.size).toBe(1)

  appState.setActive(false)
  expect(openSockets.size).toBe(0)
})

test('stopping removes every trigger', () => {
  const { appState, network, editCount, requestSync, stopTriggers } = startTriggers()
  editCount.setSnapshot(1)

  stopTriggers()
  editCount.setSnapshot(2)
  network.setConnected(true)
  appState.setActive(false)
  jest.runAllTimers()

  expect(requestSync).not.toHaveBeenCalled()
})

test('stopping closes the socket', () => {
  const { openSockets, stopTriggers } = startTriggers()

  stopTriggers()

  expect(openSockets.size).toBe(0)
})
