import { spawnSync } from 'node:child_process'
import { cp, mkdir, readdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import ts from 'typescript'
import { expect, test } from 'vitest'

import { ROOT, temporaryFolder } from './expo'

const LACKING = [
  '[1].toSorted((a, b) => a - b)',
  'new Int32Array(1).toSorted()',
  'Object.groupBy([1], String)',
  'Map.groupBy([1], String)',
  'new Set([1]).values().map(String)',
  'new Map().keys().toArray()',
  'Iterator.from([1])',
  'Array.fromAsync([1])',
  'new FinalizationRegistry(String)',
  'new SharedArrayBuffer(1)',
  'Atomics.isLockFree(1)',
  'new Intl.DateTimeFormat().formatRange(0, 1)',
  'new Intl.Segmenter()',
  'new Intl.ListFormat()',
  'new Intl.RelativeTimeFormat()',
  "new Intl.Locale('en')",
  'new Intl.PluralRules()',
]
const PRESENT = [
  '[1].findLast(Boolean)',
  '[1].toReversed()',
  '[1].at(-1)',
  "new Intl.DateTimeFormat('en-AU')",
]
const USES = [...LACKING, ...PRESENT]
const PROBE = USES.map((use, line) => `export const use${line} = ${use}`).join('\n')
const scratch = await temporaryFolder()

/** Checks the probe inside the whole project, where a library's types could let more in. */
const refusedByCompiler = (project, folder) => {
  const { fileNames, options } = ts.getParsedCommandLineOfConfigFile(
    join(ROOT, project, 'tsconfig.json'),
    {},
    ts.sys,
  )
  const probe = join(ROOT, folder, 'probe.ts')
  const host = ts.createCompilerHost(options)
  host.readFile = (name) => (name === probe ? PROBE : ts.sys.readFile(name))
  const program = ts.createProgram([...fileNames, probe], options, host)
  return program
    .getSemanticDiagnostics(program.getSourceFile(probe))
    .map(({ file, start }) => USES[file.getLineAndCharacterOfPosition(start).line])
}

const refusedByLinter = async (folder) => {
  await mkdir(join(scratch, folder), { recursive: true })
  await cp(join(ROOT, '.oxlintrc.json'), join(scratch, '.oxlintrc.json'))
  await writeFile(join(scratch, folder, 'probe.ts'), PROBE)
  const { stdout } = spawnSync(
    join(ROOT, 'node_modules/.bin/oxlint'),
    ['--format', 'json', join(folder, 'probe.ts')],
    { cwd: scratch, encoding: 'utf8' },
  )
  return JSON.parse(stdout).diagnostics.map(({ labels }) => USES[labels[0].span.line - 1])
}

test.each([
  ['app/src', 'app'],
  ['contract/src', '.'],
])('in each folder of %s, a built-in that Hermes lacks fails a check', async (source, project) => {
  const byCompiler = refusedByCompiler(project, source)
  const entries = await readdir(join(ROOT, source), { withFileTypes: true })
  const layers = entries.filter((entry) => entry.isDirectory()).map(({ name }) => name)

  for (const layer of ['.', ...layers]) {
    const refused = [...byCompiler, ...(await refusedByLinter(join(source, layer)))]
    expect(new Set(refused), layer).toEqual(new Set(LACKING))
  }
})
