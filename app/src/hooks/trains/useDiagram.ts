import { diagramReplySchema } from '@halfpast/contract/trains'

import { request } from '@/api/client'
import { keptOffline } from '@/api/queryClient'
import { useLiveQuery } from '@/hooks/useLiveQuery'

export const useDiagram = (lineId: string) =>
  useLiveQuery({
    ...keptOffline,
    queryFn: ({ signal }) =>
      request(diagramReplySchema, `/trains/lines/${encodeURIComponent(lineId)}`, { signal }),
    queryKey: ['trains', 'diagram', lineId],
  })
