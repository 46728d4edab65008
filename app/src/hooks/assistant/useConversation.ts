import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { parseQuestion } from '@/api/assistant'
import { useRiderLocation } from '@/hooks/location/useRiderLocation'
import { readingAfter, type Reading } from '@/utils/assistant/reading'

export interface Exchange {
  id: number
  text: string
  /** Undefined until the server has read the question, and null when it names no place. */
  reading?: Reading | null
  error?: Error
}

/** The questions asked on this visit. Nothing of them is stored. */
export const useConversation = () => {
  const { position, status } = useRiderLocation()
  const [exchanges, setExchanges] = useState<Exchange[]>([])
  // Only one answer is open at a time, so that old ones do not keep asking the planner.
  const [openId, setOpenId] = useState(0)

  const update = (id: number, change: (all: Exchange[]) => Partial<Exchange>) =>
    setExchanges((all) => all.map((each) => (each.id === id ? { ...each, ...change(all) } : each)))

  const { mutate: read } = useMutation({
    mutationFn: ({ text }: Exchange) => parseQuestion(text, position),
    onError: (error, { id }) => update(id, () => ({ error })),
    onMutate: ({ id }) => update(id, () => ({ error: undefined })),
    onSuccess: (reply, { id, text }) => {
      const canLocate = status === 'found' || status === 'finding'
      update(id, (all) => ({
        reading: readingAfter(all[id - 1]?.reading, { canLocate, reply, text }),
      }))
    },
  })

  const ask = (text: string) => {
    const exchange = { id: exchanges.length, text }
    setExchanges([...exchanges, exchange])
    setOpenId(exchange.id)
    read(exchange)
  }

  const correct = (id: number, reading: Reading) => {
    update(id, () => ({ reading }))
    setOpenId(id)
  }

  return { ask, correct, exchanges, open: setOpenId, openId, retry: read }
}

export type Conversation = ReturnType<typeof useConversation>
