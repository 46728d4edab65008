import type { WalkRequest } from '@halfpast/contract/walk'
import { workerData } from 'piscina'

import type { StreetGraph } from './graph'
import { walkBetween } from './walk'

const streets: StreetGraph = workerData

const longWalk = ({ from, to }: WalkRequest) => walkBetween(streets, from, to)

export default longWalk
