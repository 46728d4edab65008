import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'

import sirv from 'sirv'

import type { Feeds } from './feeds'

const LIVE_PATHS: Record<string, keyof Feeds> = {
  '/feed/realtime/trip_updates': 'tripUpdates',
  '/feed/realtime/vehicle_positions': 'positions',
  '/feed/realtime/service_alerts': 'alerts',
}

/**
 * Serves a data folder on loopback, with its feed under Adelaide Metro's own paths. Where
 * `liveFeeds` gives nothing, the folder's recorded feeds are served, if it has any.
 */
export const startFeedServer = async (
  dataDir: string,
  liveFeeds: () => Promise<Feeds | null> | Feeds | null,
) => {
  const serveFile = sirv(dataDir, { dev: true })
  const server = createServer(async (request, response) => {
    response.setHeader('access-control-allow-origin', '*')
    const feed = LIVE_PATHS[request.url ?? '']
    try {
      const bytes = feed && (await liveFeeds())?.[feed]
      if (bytes) response.end(bytes)
      else serveFile(request, response)
    } catch (error) {
      console.error('The live feeds could not be made.', error)
      response.writeHead(503).end()
    }
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  return {
    feedUrl: `${origin}/feed`,
    basemapUrl: `${origin}/basemap`,
    close: () => server.close().closeAllConnections(),
  }
}
