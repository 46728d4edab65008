import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import { createServer, type RequestListener } from 'node:http'
import { join } from 'node:path'

/** An HTTP server on a free loopback port. */
export const serveOnLoopback = async (listener: RequestListener) => {
  const server = createServer(listener).listen(0, '127.0.0.1')
  await once(server, 'listening')
  const address = server.address()
  if (address === null || typeof address === 'string') throw new Error('The server has no port')
  return {
    url: `http://127.0.0.1:${address.port}`,
    close: () => {
      server.close()
      server.closeAllConnections()
    },
  }
}

/** A folder that is laid out under Adelaide Metro's paths, as a FEED_URL. */
export const serveFeedFolder = (dir: string) =>
  serveOnLoopback((request, response) => {
    readFile(join(dir, new URL(request.url ?? '/', 'http://feed').pathname)).then(
      (bytes) => response.end(bytes),
      () => response.writeHead(404).end(),
    )
  })
