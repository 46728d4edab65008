import { diagramQuery } from '@/api/trains'
import { useLiveQuery } from '@/hooks/useLiveQuery'

export const useDiagram = (lineId: string) => useLiveQuery(diagramQuery(lineId))
