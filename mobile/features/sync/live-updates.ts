import type { Services, WebSocketConnection } from '@/services/services'
import { createBackoff } from './backoff'

const TOKEN_REFUSED_CLOSE_CODE = 4401
/** A proxy can accept a socket and drop it at once, so opening alone does not reset the backoff. */
const BACKOFF_RESET_DELAY_MS = 30_000

export interface LiveUpdatesOptions {
  baseUrl: string
  token: string
  /** Called when the server may have changes. A message carries no data; the caller syncs. */
  onChange: () => void
  createSocket: Services['createWebSocket']
}

/** Keeps a WebSocket open, reconnecting with backoff. Returns a function that disconnects. */
export function connectLiveUpdates({
  baseUrl,
  token,
  onChange,
  createSocket,
}: LiveUpdatesOptions): () => void {
  const url = `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`
  const backoff = createBackoff()
  let socket: WebSocketConnection
  let backoffResetTimeout: ReturnType<typeof setTimeout> | undefined

  function openSocket(): void {
    // The token is sent as a subprotocol because proxies log URLs.
    socket = createSocket(url, ['tenths', `bearer.${token}`])
    socket.onopen = () => {
      backoffResetTimeout = setTimeout(backoff.reset, BACKOFF_RESET_DELAY_MS)
      // Messages sent while the socket was closed are not replayed.
      onChange()
    }
    socket.onmessage = () => onChange()
    socket.onclose = ({ code }) => {
      clearTimeout(backoffResetTimeout)
      // The sync gets a 401, which asks the user to sign in again.
      if (code === TOKEN_REFUSED_CLOSE_CODE) onChange()
      else backoff.scheduleRetry(openSocket)
    }
  }

  openSocket()
  return () => {
    clearTimeout(backoffResetTimeout)
    backoff.reset()
    socket.onopen = null
    socket.onmessage = null
    socket.onclose = null
    socket.close()
  }
}
