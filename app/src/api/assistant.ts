import { parseReplySchema } from '@halfpast/contract/assistant'
import type { LatLon } from '@halfpast/contract/geo'

import { request } from '@/api/client'

export const parseQuestion = (text: string, near: LatLon | null) =>
  request(parseReplySchema, '/assistant/parse', { json: { near, text }, method: 'post' })
