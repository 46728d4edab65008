import { readdir } from 'node:fs/promises'
import { extname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

/** ".ts" when the server runs from source, and ".js" in the bundle. */
const EXTENSION = extname(import.meta.url)
const isBundled = EXTENSION === '.js'

/** Neither a thread nor a process inherits the TypeScript loader of the one that starts it. */
export const execArgv = isBundled
  ? []
  : ['--import', new URL('loadTypeScript.js', import.meta.url).href]

/**
 * The file to run for a task. Name it `<unique name>.task.ts`, which makes it an entry of the bundle,
 * and pass it as `new URL('./<unique name>.task.ts', import.meta.url)` from a module in the same folder.
 */
export const fileOf = (task: URL) => task.href.replace(/\.ts$/, EXTENSION)

/** Files that between them hold all the code of a task. */
export const codeOf = async (task: URL) => {
  if (isBundled) return [fileURLToPath(fileOf(task))]
  const source = join(import.meta.dirname, '..')
  const files = await readdir(source, { recursive: true })
  return files.flatMap((file) => (file.endsWith(EXTENSION) ? join(source, file) : [])).toSorted()
}
