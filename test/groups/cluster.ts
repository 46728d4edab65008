import { execFile } from 'node:child_process'
import { chown, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'

const run = async (file: string, args: string[], options = {}) =>
  (await promisify(execFile)(file, args, options)).stdout.toString().trim()

/** PostgreSQL does not run as root, so root hands the cluster to PostgreSQL's own account. */
const clusterOwner = async () =>
  process.getuid?.() === 0
    ? {
        uid: Number(await run('id', ['-u', 'postgres'])),
        gid: Number(await run('id', ['-g', 'postgres'])),
      }
    : undefined

/** A PostgreSQL of the test's own, not yet started, that listens only on a socket in its folder. */
export const createCluster = async () => {
  const binDir = await run('pg_config', ['--bindir'])
  const dir = await mkdtemp(join(tmpdir(), 'halfpast-pg-'))
  const owner = await clusterOwner()
  if (owner) await chown(dir, owner.uid, owner.gid)
  const tool = (name: string, ...args: string[]) =>
    run(join(binDir, name), ['-D', join(dir, 'data'), ...args], { cwd: dir, ...owner })
  await tool('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync')

  const stop = (mode: 'fast' | 'immediate') => tool('pg_ctl', 'stop', '--mode', mode)
  return {
    url: `postgres://postgres@localhost/postgres?host=${encodeURIComponent(dir)}`,
    start: () => tool('pg_ctl', 'start', '--log', join(dir, 'log'), '-o', `-h '' -k '${dir}'`),
    stop,
    remove: () => stop('immediate').finally(() => rm(dir, { recursive: true })),
  }
}
