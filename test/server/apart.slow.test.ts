import { Readable } from 'node:stream'

import { runApart } from '@halfpast/server/workers/apart'
import { packParcel, unpackParcel } from '@halfpast/server/workers/parcel'
import { expect, test } from 'vitest'

const TASK = new URL('./errands.task.ts', import.meta.url)

const times = Int32Array.of(-1, 2, 3)
const DATA = {
  names: new Map([['Café', [1, null]]]),
  times,
  sameTimes: times,
  empty: new Uint8Array(0),
  part: Float64Array.of(0.5, 1.5, 2.5).subarray(1),
}
const PARCEL = Buffer.concat(packParcel(DATA))

const inChunks = (bytes: Buffer, size: number) =>
  Readable.from(
    Array.from({ length: Math.ceil(bytes.length / size) }, (_, i) =>
      bytes.subarray(i * size, (i + 1) * size),
    ),
  )

test.each([1, 7, 10_000])(
  'a parcel in chunks of %i bytes opens into shared memory',
  async (size) => {
    const data = await unpackParcel(inChunks(PARCEL, size))
    expect(data).toEqual(DATA)
    expect(data.sameTimes).toBe(data.times)
    expect(data.part.buffer).toBeInstanceOf(SharedArrayBuffer)
  },
)

test('a parcel that is cut off or runs on is refused', async () => {
  await expect(unpackParcel(inChunks(PARCEL.subarray(0, -1), 9))).rejects.toThrow('cut off')
  await expect(unpackParcel(inChunks(Buffer.concat([PARCEL, PARCEL]), 9))).rejects.toThrow(
    'runs on',
  )
})

test('a task runs in another process, and its error comes back whole', async () => {
  expect(await runApart(TASK, 'parent')).toBe(process.pid)
  await expect(runApart(TASK, 'fail')).rejects.toMatchObject({ message: 'No', cause: 'why' })
})

test('a process that is killed, as when memory runs out, fails only its task', async () => {
  await expect(runApart(TASK, 'die')).rejects.toThrow('ended with SIGKILL')
})

test('a task that hangs is ended by its signal', async () => {
  await expect(runApart(TASK, 'hang', AbortSignal.timeout(50))).rejects.toThrow('aborted')
})
