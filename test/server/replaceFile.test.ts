import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { replaceFile } from '@halfpast/server/util/replaceFile'
import { expect, onTestFinished, test } from 'vitest'

test('servers that share a cache may write a file at once, and it holds what one of them wrote', async () => {
  const dir = await mkdtemp(join(tmpdir(), 'halfpast-'))
  onTestFinished(() => rm(dir, { recursive: true }))
  const path = join(dir, 'timetable.zip')
  const versions = ['a'.repeat(2_000_000), 'b'.repeat(600_000), 'c']

  await Promise.all(versions.map((contents) => replaceFile(path, contents)))

  expect(versions.includes(await readFile(path, 'utf8'))).toBe(true)
  expect(await readdir(dir)).toEqual(['timetable.zip'])
})
