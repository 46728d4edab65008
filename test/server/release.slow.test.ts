import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { Agent, request } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { json, text } from 'node:stream/consumers'
import { promisify } from 'node:util'

import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest'

import { A_TO_B, startFeed } from './faultyFeed'

const folder = await mkdtemp(join(tmpdir(), 'halfpast-release-'))
beforeAll(async () => {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/build.ts', folder])
})
afterAll(() => rm(folder, { recursive: true }))

const run = (env: Record<string, string>) => {
  const child = spawn(process.execPath, ['main.js'], { cwd: folder, env })
  onTestFinished(() => void child.kill('SIGKILL'))
  return { child, exited: once(child, 'exit') }
}

test('the built server runs outside the checkout, and on SIGTERM finishes the plan in flight', async () => {
  const { child, exited } = run({ FEED_URL: (await startFeed()).url, PORT: '0' })
  let log = ''
  child.stdout.on('data', (chunk) => (log += chunk))
  const logged = (pattern: RegExp) =>
    vi.waitUntil(() => pattern.exec(log)?.[0], { timeout: 30_000 })
  const url = await logged(/(?<=listening at )http[^"]+/)

  const headers = { 'content-type': 'application/json', expect: '100-continue' }
  const inFlight = request(`${url}/plan`, {
    method: 'POST',
    headers,
    agent: new Agent({ keepAlive: true }),
  })
  await once(inFlight, 'continue')
  child.kill('SIGTERM')
  await logged(/Shutting down/)
  const [reply] = await once(inFlight.end(JSON.stringify(A_TO_B)), 'response')

  expect(await json(reply)).toHaveProperty('itineraries.0.durationMin', 30)
  expect(await exited).toEqual([0, null])
})

test('a wrong setting ends it at once, saying which', async () => {
  const { child, exited } = run({ FEED_URL: 'feed' })
  expect(await text(child.stderr)).toMatch(/could not start.*FEED_URL/s)
  expect(await exited).toEqual([1, null])
})

test('it holds nothing from dev/ or test/', async () => {
  const { sources } = JSON.parse(await readFile(join(folder, 'main.js.map'), 'utf8'))
  const paths: string[] = sources.map((source) => join(folder, source).slice(process.cwd().length))
  expect(paths).toContain('/server/src/main.ts')
  expect(paths.filter((path) => /^\/(dev|test)\//.test(path))).toEqual([])
})
