import AsyncStorage from '@react-native-async-storage/async-storage'
import { z } from 'zod'

import { RECENT_ORDER_KEY, storageKeyOf } from '@/api/offline/keys'

const VERSION_1_KEY = 'halfpast.replies'

const querySchema = z.object({
  queryKey: z.array(z.string().nullable()),
  state: z.object({ data: z.unknown(), dataUpdatedAt: z.number() }),
})

const storedSchema = z.object({ clientState: z.object({ queries: z.array(z.unknown()) }) })

/** Version 1.0 kept its recent replies in one value, newest first. This gives each its own. */
export const splitVersion1Replies = async () => {
  const text = await AsyncStorage.getItem(VERSION_1_KEY)
  if (text === null) return
  await AsyncStorage.removeItem(VERSION_1_KEY)

  const entries = storedSchema
    .parse(JSON.parse(text))
    .clientState.queries.flatMap((query) => querySchema.safeParse(query).data ?? [])
    .map(({ queryKey, state }): [string, string] => [
      storageKeyOf('recent', queryKey),
      JSON.stringify({ reply: state.data, keptAt: state.dataUpdatedAt }),
    ])
  const order = JSON.stringify(entries.map(([key]) => key))
  await AsyncStorage.multiSet([...entries, [RECENT_ORDER_KEY, order]])
}
