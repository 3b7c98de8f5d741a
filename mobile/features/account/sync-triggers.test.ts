import { createObservable } from '@/lib/observable'
import { startSyncTriggers } from './sync-triggers'

function startTriggers({ isActiveAtLaunch = true } = {}) {
  const isActive = createObservable(isActiveAtLaunch)
  const isConnected = createObservable(false)
  const editCount = createObservable(0)
  const openSockets = new Set<object>()
  const requestSync = jest.fn()

  const stopTriggers = startSyncTriggers(
    { token: 'token-1', subscribeToEdits: editCount.subscribe },
    {
      apiUrl: 'https://api.tenths.test',
      appState: {
        isActive: isActive.getSnapshot,
        subscribe: (listener) => isActive.subscribe(() => listener(isActive.getSnapshot())),
      },
      network: {
        subscribe: (listener) => isConnected.subscribe(() => listener(isConnected.getSnapshot())),
      },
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
  return { isActive, isConnected, editCount, openSockets, requestSync, stopTriggers }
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
  const { isConnected, requestSync } = startTriggers()

  isConnected.setSnapshot(true)

  expect(requestSync).toHaveBeenCalledTimes(1)
})

test('reconnecting leaves one socket open', () => {
  const { isConnected, openSockets } = startTriggers()

  isConnected.setSnapshot(true)

  expect(openSockets.size).toBe(1)
})

test('entering the foreground requests a sync', () => {
  const { isActive, requestSync } = startTriggers({ isActiveAtLaunch: false })

  isActive.setSnapshot(true)

  expect(requestSync).toHaveBeenCalledTimes(1)
})

test('leaving the foreground requests a sync', () => {
  const { isActive, requestSync } = startTriggers()

  isActive.setSnapshot(false)

  expect(requestSync).toHaveBeenCalledTimes(1)
})

test('the socket is open only in the foreground', () => {
  const { isActive, openSockets } = startTriggers({ isActiveAtLaunch: false })
  expect(openSockets.size).toBe(0)

  isActive.setSnapshot(true)
  expect(openSockets.size).toBe(1)

  isActive.setSnapshot(false)
  expect(openSockets.size).toBe(0)
})

test('stopping removes every trigger and closes the socket', () => {
  const { isActive, isConnected, editCount, openSockets, requestSync, stopTriggers } =
    startTriggers()
  editCount.setSnapshot(1)

  stopTriggers()
  isConnected.setSnapshot(true)
  isActive.setSnapshot(false)
  jest.runAllTimers()

  expect(requestSync).not.toHaveBeenCalled()
  expect(openSockets.size).toBe(0)
})
