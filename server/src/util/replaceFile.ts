import { randomUUID } from 'node:crypto'
import { readdir, rename, rm, stat, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'

import { HOUR_MS } from '@halfpast/contract/time'

const PARTIAL_NAME = /\.[\da-f-]{36}\.partial$/
/** A younger one may be another server's write in hand. */
const ABANDONED_AFTER_MS = HOUR_MS

/** Removes what crashes have left. Another server may get to a file first. */
const sweepPartials = async (dir: string) => {
  const names = (await readdir(dir)).filter((name) => PARTIAL_NAME.test(name))
  await Promise.allSettled(
    names.map(async (name) => {
      const path = join(dir, name)
      if (Date.now() - (await stat(path)).mtimeMs > ABANDONED_AFTER_MS) await rm(path)
    }),
  )
}

/** A full disk or a crash leaves the old file whole, and of servers that write at once, one wins. */
export const replaceFile = async (path: string, contents: Uint8Array | string) => {
  await sweepPartials(dirname(path))
  const partial = `${path}.${randomUUID()}.partial`
  try {
    await writeFile(partial, contents, { flush: true })
    await rename(partial, path)
  } finally {
    await rm(partial, { force: true })
  }
}
