import { rename, rm, writeFile } from 'node:fs/promises'

/** A full disk or a crash leaves the old file whole. */
export const replaceFile = async (path: string, contents: Uint8Array | string) => {
  const partial = `${path}.partial`
  try {
    await writeFile(partial, contents, { flush: true })
    await rename(partial, path)
  } finally {
    await rm(partial, { force: true })
  }
}
