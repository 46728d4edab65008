// The process of `runApart`. It is sent one job, and answers with a parcel on its standard output.
import { once } from 'node:events'
import { pipeline } from 'node:stream/promises'

import { packParcel } from './parcel'

export type Job = { file: string; input: unknown }
export type Outcome<Output> = { output: Output } | { error: unknown }

const outcomeOf = async ({ file, input }: Job): Promise<Outcome<unknown>> => {
  try {
    const task: { default: (input: unknown) => unknown } = await import(file)
    return { output: await task.default(input) }
  } catch (error) {
    return { error }
  }
}

process.once('disconnect', () => process.exit())
const [job] = await once(process, 'message')
await pipeline(packParcel(await outcomeOf(job)), process.stdout)
process.exit()
