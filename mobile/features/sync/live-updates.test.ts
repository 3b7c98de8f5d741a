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

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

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
