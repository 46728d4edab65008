import { networkInterfaces } from 'node:os'

/** The addresses at which a phone on the same network reaches a server that listens on `host`. */
export const lanUrls = (host: string | undefined, port: string, interfaces = networkInterfaces()) =>
  Object.values(interfaces)
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .filter(({ address }) => host === '0.0.0.0' || host === '::' || host === address)
    .map(({ address }) => `http://${address}:${port}`)
