import { connectLiveUpdates } from './live-updates'

class FakeSocket {
  onopen: (() => void) | null = null
  onmessage: (() => void) | null = null
  onclose: ((event: CloseEvent) => void) | null = null
  close = jest.fn(() => this.emitClose(1000))

  emitClose(code: number): void {
    this.onclose?.({ code } as CloseEvent)
  }
}

function connectFakeSocket() {
  const socket = new FakeSocket()
  const createSocket = jest.fn(() => socket)
  const onChange = jest.fn()
  const options = { baseUrl: 'https://api.tenths.test', token: 'token-1', onChange, createSocket }
  return { socket, createSocket, onChange, disconnect: connectLiveUpdates(options) }
}

function measureReconnectionDelayMs(): number {
  const startMs = jest.now()
  jest.runOnlyPendingTimers()
  return jest.now() - startMs
}

beforeEach(() => {
  jest.useFakeTimers()
  // Fixes the jitter at its minimum, which is half of the maximum delay.
  jest.spyOn(Math, 'random').mockReturnValue(0)
})

afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

test('sends the token as a subprotocol, not in the URL', () => {
  const { createSocket } = connectFakeSocket()

  expect(createSocket).toHaveBeenCalledWith('wss://api.tenths.test/events', [
    'tenths',
    'bearer.token-1',
  ])
})

test.each(['onopen', 'onmessage'] as const)('calls onChange from %s', (handlerName) => {
  const { socket, onChange } = connectFakeSocket()

  socket[handlerName]?.()

  expect(onChange).toHaveBeenCalledTimes(1)
})

test('reconnects after a delay when the connection drops', () => {
  const { socket, createSocket } = connectFakeSocket()

  socket.emitClose(1006)
  expect(createSocket).toHaveBeenCalledTimes(1)
  jest.advanceTimersByTime(2000)

  expect(createSocket).toHaveBeenCalledTimes(2)
})

test('the delay doubles while each connection drops right after it opens', () => {
  const { socket } = connectFakeSocket()

  const delaysMs = Array.from({ length: 7 }, () => {
    socket.onopen?.()
    socket.emitClose(1006)
    return measureReconnectionDelayMs()
  })

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 64_000])
})

test('a connection that stays open for 30 seconds resets the delay', () => {
  const { socket } = connectFakeSocket()
  socket.emitClose(1006)
  jest.runOnlyPendingTimers()

  socket.onopen?.()
  jest.advanceTimersByTime(30_000)
  socket.emitClose(1006)

  expect(measureReconnectionDelayMs()).toBe(1000)
})

test('calls onChange instead of reconnecting when the token is refused', () => {
  const { socket, onChange } = connectFakeSocket()

  socket.emitClose(4401)

  expect(onChange).toHaveBeenCalledTimes(1)
  expect(jest.getTimerCount()).toBe(0)
})

test('disconnecting closes the socket', () => {
  const { socket, disconnect } = connectFakeSocket()

  disconnect()

  expect(socket.close).toHaveBeenCalledTimes(1)
})

test('disconnecting cancels a pending reconnection', () => {
  const { socket, disconnect } = connectFakeSocket()
  socket.emitClose(1006)

  disconnect()

  expect(jest.getTimerCount()).toBe(0)
})

test('disconnecting an open socket leaves no timeout pending', () => {
  const { socket, disconnect } = connectFakeSocket()
  socket.onopen?.()

  disconnect()

  expect(jest.getTimerCount()).toBe(0)
})
