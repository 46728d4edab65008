import { createHash } from 'node:crypto'
import { createReadStream, existsSync } from 'node:fs'
import { mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { constants, createGunzip, createGzip } from 'node:zlib'

import { replaceFile } from '../util/replaceFile'
import { packParcel, unpackParcel } from '../workers/parcel'

const pathIn = (dir: string) => join(dir, 'geography.gz')

/** It changes with the contents of any of the files, and with which of them are set. */
export const fingerprintOf = async (files: (string | undefined)[]) => {
  const hash = createHash('sha256')
  for (const file of files) {
    if (file) for await (const chunk of createReadStream(file)) hash.update(chunk)
    hash.update('\0')
  }
  return hash.digest('hex')
}

export const writeCache = async (dir: string, fingerprint: string, data: unknown) => {
  const gzip = createGzip({ level: constants.Z_BEST_SPEED })
  const parcel = Readable.from(packParcel({ fingerprint, data }))
  await mkdir(dir, { recursive: true })
  await replaceFile(pathIn(dir), await buffer(parcel.compose(gzip)))
}

/** Null unless it has that fingerprint. Damage, which gzip's checksum shows, throws. */
export const readCache = async <Data>(dir: string, fingerprint: string) => {
  if (!existsSync(pathIn(dir))) return null
  const parcel = createReadStream(pathIn(dir)).compose(createGunzip())
  const cached = (await unpackParcel(parcel)) as { fingerprint: string; data: Data }
  return cached.fingerprint === fingerprint ? cached.data : null
}
