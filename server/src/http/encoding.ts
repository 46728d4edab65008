import { hash } from 'node:crypto'
import { gzipSync } from 'node:zlib'

import type { FastifyCompressOptions } from '@fastify/compress'
import type { FastifyEtagOptions } from '@fastify/etag'

import { derived } from '../util/derived'

/** JSON shrinks to under a quarter, and by default each result would hold on to 16 KiB. */
const gzip = (body: Buffer) => gzipSync(body, { chunkSize: Math.max(1024, body.length >> 2) })

// Riders who share a reply are sent the same buffer, so it is compressed and hashed once for them all.
const gzipOnce = derived(gzip)
const tagOf = (body: string | Buffer) => hash('sha1', body, 'base64url')
const tagOnce = derived<Buffer, string>(tagOf)

export const compression: FastifyCompressOptions = {
  encodings: ['gzip'],
  globalDecompression: false,
  // A stream would compress a shared reply afresh for each rider.
  syncThreshold: Infinity,
  zlib: { gzipSync: gzipOnce },
}

export const etags: FastifyEtagOptions = {
  weak: true,
  hashFn: (body) => (typeof body === 'string' ? tagOf(body) : tagOnce(body)),
}
