import { once } from 'node:events'
import { createServer, type Server } from 'node:net'

// The range is below the ports that the operating system assigns to other sockets.
const FIRST_PORT = 21_000
const LAST_PORT = 22_998

/**
 * Returns a free port that no parallel test takes while its server starts or restarts. The lock is
 * a listener on the next port, which stays open until this process exits.
 */
export async function reservePort(): Promise<number> {
  for (let port = FIRST_PORT; port <= LAST_PORT; port += 2) {
    const lock = await tryListen(port + 1)
    const probe = lock && (await tryListen(port))
    if (probe) {
      await once(probe.close(), 'close')
      return port
    }
  }
  throw new Error(`Every port from ${FIRST_PORT} to ${LAST_PORT} is in use`)
}

/** Resolves to `undefined` if `port` cannot be bound. */
function tryListen(port: number): Promise<Server | undefined> {
  const listener = createServer().unref().listen(port)
  return once(listener, 'listening').then(
    () => listener,
    () => undefined,
  )
}
