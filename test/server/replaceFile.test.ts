import { randomUUID } from 'node:crypto'
import { mkdtemp, readdir, readFile, rm, utimes, writeFile } from 'node:fs/promises'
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

test("a write removes what a crash left, but not another server's write in hand", async () => {
  const dir = await mkdtemp(join(tmpdir(), 'halfpast-'))
  onTestFinished(() => rm(dir, { recursive: true }))
  const [crashed, inHand] = [1, 2].map(() => `timetable.zip.${randomUUID()}.partial`)
  for (const name of [crashed, inHand, 'other.partial']) await writeFile(join(dir, name), '')
  for (const name of [crashed, 'other.partial']) await utimes(join(dir, name), 0, 0)

  await replaceFile(join(dir, 'experience'), '')

  expect((await readdir(dir)).sort()).toEqual(['experience', 'other.partial', inHand])
})
