import { cp, readdir, writeFile } from 'node:fs/promises'
import { join, resolve } from 'node:path'

import { build } from 'esbuild'

const source = join(import.meta.dirname, 'src')
const outdir = resolve(process.argv[2] ?? join(import.meta.dirname, 'dist'))
const tasks = (await readdir(source, { recursive: true })).filter((file) =>
  file.endsWith('.task.ts'),
)

await build({
  entryPoints: ['main.ts', ...tasks].map((file) => join(source, file)),
  // All in one folder, so that a task file lies beside whichever module names it.
  entryNames: '[name]',
  outdir,
  bundle: true,
  external: ['piscina'],
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Folds named numbers into the planner's inner loops, which a bundle would make variables.
  minifySyntax: true,
  legalComments: 'linked',
  sourcemap: 'linked',
  sourcesContent: false,
  // The bundled CommonJS packages still require Node's own modules.
  banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
  logLevel: 'warning',
})
// Piscina starts each thread from a file of its own, so it ships whole beside the bundle.
await cp(new URL('..', import.meta.resolve('piscina')), join(outdir, 'node_modules/piscina'), {
  recursive: true,
})
await writeFile(join(outdir, 'package.json'), '{ "type": "module" }\n')
console.log(`Built the server in ${outdir}`)
