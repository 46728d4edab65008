import { runOnce } from '../workers/pool'
import type { StreetGraph } from './graph'

const TASK = new URL('./loadStreets.task.ts', import.meta.url)

/** Reads an extract on a thread, which gives back the memory that loading takes. */
export const openStreets = async (file: string | undefined) =>
  file ? runOnce<string, StreetGraph>(TASK, file) : null
