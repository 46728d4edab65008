import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { expect, onTestFinished, test, vi } from 'vitest'

import { readCachedOrigin, readCachedZip, writeCache } from './diskCache'

vi.mock('node:fs/promises', { spy: true })

test('a disk that fills half way through leaves the old timetable whole, and no litter', async () => {
  const dir = await mkdtemp(join(tmpdir(), 'halfpast-'))
  onTestFinished(() => rm(dir, { recursive: true }))
  const write = (version: string) =>
    writeCache(dir, { feedUrl: 'feed', version }, Buffer.from(version))
  await write('old')
  vi.mocked(writeFile).mockImplementationOnce(async (path) => {
    await writeFile(path, 'n')
    throw new Error('ENOSPC: no space left on device')
  })

  await expect(write('new')).rejects.toThrow('ENOSPC')
  expect((await readCachedOrigin(dir))?.version).toBe('old')
  expect(String(await readCachedZip(dir))).toBe('old')
  expect(await readdir(dir)).toEqual(['timetable.json', 'timetable.zip'])
})
