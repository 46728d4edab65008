import { Readable } from 'node:stream'
import { createGzip, gunzipSync, type Gzip } from 'node:zlib'

import { z } from 'zod'

import type { Experience } from './experience'
import { VERSION } from './layout'

const headSchema = z.object({
  version: z.literal(VERSION, `Expected version ${VERSION}`),
  date: z.string(),
  tallies: z.array(z.tuple([z.string(), z.tuple([z.number(), z.number(), z.number()])])),
})

const lessonSchema = z
  .string()
  .transform((text) => new Float32Array(Uint8Array.from(Buffer.from(text, 'base64')).buffer))
  .refine((lesson) => lesson.every(Number.isFinite), 'Expected finite weights')

const lineSchema = z.tuple([z.string(), z.int(), lessonSchema])

const linesOf = function* ({ date, tallies, lessons }: Experience) {
  yield JSON.stringify({ version: VERSION, date, tallies: [...tallies] })
  for (const [name, { idleDays, lesson }] of lessons)
    yield `\n${JSON.stringify([name, idleDays, Buffer.from(lesson.buffer).toString('base64')])}`
}

/** Lines of JSON, gzipped. Each is made as the stream asks for it, so requests are never held up. */
export const encodeExperience = async (experience: Experience) =>
  Buffer.concat(await Readable.from(linesOf(experience)).compose<Gzip>(createGzip()).toArray())

/** Throws if the bytes are damaged, which gzip's checksum shows, or of another version. */
export const decodeExperience = (bytes: Uint8Array): Experience => {
  const [head, ...lines] = gunzipSync(bytes).toString().split('\n')
  const { date, tallies } = headSchema.parse(JSON.parse(head!))
  const lessons = lines.map((line) => {
    const [name, idleDays, lesson] = lineSchema.parse(JSON.parse(line))
    return [name, { lesson, idleDays }] as const
  })
  return { date, tallies: new Map(tallies), lessons: new Map(lessons) }
}
