import { existsSync } from 'node:fs'
import { mkdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'

import { MINUTE_MS } from '@halfpast/contract/time'
import type { FastifyBaseLogger } from 'fastify'

import type { Clock } from '../../context'
import { createPoller } from '../../feed/poll'
import { replaceFile } from '../../util/replaceFile'
import { noExperience } from './experience'
import { decodeExperience, encodeExperience } from './file'

type Options = { cacheDir: string; clock: Clock; log: Pick<FastifyBaseLogger, 'warn'> }

const SAVE_EVERY_MS = 10 * MINUTE_MS
const CHECK_EVERY_MS = 5000

/** What earlier days taught, saved now and then and on `close`. No fault of the disk stops the server. */
export const openExperience = async ({ cacheDir, clock, log }: Options) => {
  const path = join(cacheDir, 'experience.jsonl.gz')
  let experience = noExperience()
  try {
    if (existsSync(path)) experience = decodeExperience(await readFile(path))
  } catch (err) {
    log.warn({ err }, 'Could not read the learnt running times, so learning starts afresh')
  }

  let savedMs = clock.now()
  const save = async () => {
    savedMs = clock.now()
    if (experience.lessons.size === 0) return
    await mkdir(cacheDir, { recursive: true })
    await replaceFile(path, await encodeExperience(experience))
  }
  const onError = (err: unknown) => log.warn({ err }, 'Could not save the learnt running times')
  const saver = createPoller({
    intervalMs: CHECK_EVERY_MS,
    task: async () => {
      if (Math.abs(clock.now() - savedMs) >= SAVE_EVERY_MS) await save()
    },
    onError,
  })
  await saver.poll()

  return { experience, close: () => saver.stop().then(save).catch(onError) }
}
