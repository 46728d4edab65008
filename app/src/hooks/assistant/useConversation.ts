import type { FoundRoute } from '@halfpast/contract/places'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { parseQuestion } from '@/api/assistant'
import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { useSavedRoutes } from '@/stores/savedRoutes'
import { questionOf, readingAfter, type Reading } from '@/utils/assistant/reading'

export interface Exchange {
  id: number
  text: string
  /** Undefined until the server has read the question, and null when it is about no trip. */
  reading?: Reading | null
  routes?: FoundRoute[]
  error?: Error
}

/** The questions asked on this visit. Nothing of them is stored. */
export const useConversation = () => {
  const { position, status } = useRiderLocation()
  const savedRoutes = useSavedRoutes(({ routes }) => routes)
  const [exchanges, setExchanges] = useState<Exchange[]>([])
  // Only one answer is open at a time, so that old ones do not keep asking the planner.
  const [openId, setOpenId] = useState(0)

  const canLocate = status === 'found' || status === 'finding'

  const update = (id: number, change: Partial<Exchange>) =>
    setExchanges((all) => all.map((each) => (each.id === id ? { ...each, ...change } : each)))

  const { mutate: read } = useMutation({
    mutationFn: async ({ id, text }: Exchange) => {
      const previous = exchanges.slice(0, id).findLast(({ reading }) => reading)?.reading ?? null
      const reply = await parseQuestion({
        answering: questionOf(previous, canLocate),
        near: position,
        text,
      })
      return {
        reading: readingAfter(previous, { canLocate, reply, savedRoutes }),
        routes: reply.routes,
      }
    },
    onError: (error, { id }) => update(id, { error }),
    onMutate: ({ id }) => update(id, { error: undefined }),
    onSuccess: (understood, { id }) => update(id, understood),
  })

  const ask = (text: string) => {
    const exchange = { id: exchanges.length, text }
    setExchanges([...exchanges, exchange])
    setOpenId(exchange.id)
    read(exchange)
  }

  const correct = (id: number, reading: Reading) => {
    update(id, { reading })
    setOpenId(id)
  }

  return { ask, correct, exchanges, open: setOpenId, openId, retry: read }
}

export type Conversation = ReturnType<typeof useConversation>
