import { mkdtemp, rm } from 'node:fs/promises'
import type { ServerResponse } from 'node:http'
import { tmpdir } from 'node:os'
import { basename, join } from 'node:path'

import { buildServer } from '@halfpast/server/server'
import { readSettings } from '@halfpast/server/settings'
import { onTestFinished } from 'vitest'

import { gtfsZipOf } from '../support/network'
import { serveOnLoopback } from '../support/staticFeed'

export type Answer = string | Uint8Array | ((response: ServerResponse) => void)

export const NOW = '2027-03-02T07:55:00+10:30'

export const htmlPage: Answer = '<!doctype html>\n<title>Down for maintenance</title>'
export const failure: Answer = (response) => response.writeHead(502).end()
export const cutOff: Answer = (response) =>
  response.writeHead(200, { 'content-length': 1000 }).write('PK', () => response.destroy())

/** Version n has one bus from A to B at 08:0n, and n other routes, so that no index outlasts a swap. */
export const zipOfVersion = (version: number) =>
  gtfsZipOf(`
    ${Array.from({ length: version }, (_, route) => `route X${route}\n P${route} Q${route}\n 06:00 06:10`).join('\n')}
    stop A at=-34.9,138.5
    stop B at=-34.9,138.6
    route 100
      A              B
      08:0${version} 08:3${version}`)

export const A_TO_B = {
  origin: { name: 'A', lat: -34.9, lon: 138.5, stopId: null },
  destination: { name: 'B', lat: -34.9, lon: 138.6, stopId: null },
  departAt: NOW,
}

export const scratchFolder = async () => {
  const dir = await mkdtemp(join(tmpdir(), 'halfpast-'))
  onTestFinished(() => rm(dir, { recursive: true, force: true }))
  return dir
}

/** A feed at version 1, whose `answers`, by file name, a test may replace. */
export const startFeed = async () => {
  const answers: Record<string, Answer> = {}
  const asked: string[] = []
  const { url, close } = await serveOnLoopback((request, response) => {
    const name = basename(request.url!)
    const answer = answers[name] ?? failure
    asked.push(name)
    if (typeof answer === 'function') answer(response)
    else response.end(answer)
  })
  onTestFinished(close)
  const publish = async (version: number) =>
    Object.assign(answers, {
      'version.txt': `${version}\r\n`,
      'google_transit.zip': await zipOfVersion(version),
    })
  await publish(1)
  return { url, answers, asked, publish }
}

export const startServer = async (feedUrl: string, cacheDir?: string) => {
  const logs: string[] = []
  let nowMs = Date.parse(NOW)
  const { app, context } = await buildServer({
    settings: readSettings({ FEED_URL: feedUrl, CACHE_DIR: cacheDir ?? (await scratchFolder()) }),
    clock: { now: () => nowMs },
    mailer: { send: async () => {} },
    logStream: { write: (line) => logs.push(line) },
  })
  onTestFinished(() => app.close())
  return {
    app,
    context,
    advance: (ms: number) => (nowMs += ms),
    log: () => logs.join(''),
    version: async () => (await app.inject('/health')).json().timetable?.version,
  }
}
