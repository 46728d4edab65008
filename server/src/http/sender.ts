import { isIP } from 'node:net'

import { normalizeIP } from '@fastify/rate-limit'
import type { FastifyRequest } from 'fastify'

/** The sender of a request that names no other, as when a local proxy forwards no address. */
export const THIS_MACHINE = 'this machine'

const WITH_PORT = /^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/
const LOOPBACK = /^(?:(?:::ffff:)?127\.|::1$)/

/**
 * Whom a request counts against: the furthest address that trusted proxies vouch for, or its IPv6
 * network. A hop that is loopback, or no address at all, counts against the hop that named it.
 */
export const senderOf = ({ ips = [] }: FastifyRequest) => {
  const address = ips
    // A socket that has closed has no address.
    .map((hop: string | undefined) => hop?.replace(WITH_PORT, '$1$2') ?? '')
    .findLast((hop) => isIP(hop) !== 0 && !LOOPBACK.test(hop))
  return address ? normalizeIP(address) : THIS_MACHINE
}
