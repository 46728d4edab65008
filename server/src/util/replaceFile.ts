import { randomUUID } from 'node:crypto'
import { rename, rm, writeFile } from 'node:fs/promises'

/** A full disk or a crash leaves the old file whole, and of servers that write at once, one wins. */
export const replaceFile = async (path: string, contents: Uint8Array | string) => {
  const partial = `${path}.${randomUUID()}.partial`
  try {
    await writeFile(partial, contents, { flush: true })
    await rename(partial, path)
  } finally {
    await rm(partial, { force: true })
  }
}
