const DEV_SERVER_PORT = 8080

/** The dev server runs on the machine that serves the bundle, whose address is `metroHost`. */
export function getDevApiUrl(metroHost: string): string {
  const { hostname } = new URL(`http://${metroHost}`)
  return process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${DEV_SERVER_PORT}`
}
