import type { StreetGraph } from '../../streets/graph'
import { runOnce } from '../../workers/pool'
import type { Gazetteer } from '../gazetteer'
import type { GazetteerFiles } from './loadGazetteer'

const TASK = new URL('./loadGazetteer.task.ts', import.meta.url)

/** Reads the places on a thread, which gives back the memory that loading takes. */
export const openGazetteer = async (
  { placesFile, streetsFile }: GazetteerFiles,
  streets: StreetGraph | null,
) =>
  placesFile || streetsFile
    ? runOnce<GazetteerFiles, Gazetteer>(TASK, { placesFile, streetsFile, streets })
    : null
