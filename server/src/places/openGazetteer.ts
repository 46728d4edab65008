import { runOnce } from '../workers/pool'
import type { Gazetteer } from './gazetteer'

const TASK = new URL('./loadGazetteer.task.ts', import.meta.url)

/** Reads the places on a thread, which gives back the memory that loading takes. */
export const openGazetteer = async (file: string | undefined) =>
  file ? runOnce<string, Gazetteer>(TASK, file) : null
