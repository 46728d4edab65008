import { parseReplySchema, type ParseRequest } from '@halfpast/contract/assistant'

import { request } from '@/api/client'

export const parseQuestion = (json: ParseRequest) =>
  request(parseReplySchema, '/assistant/parse', { json, method: 'post' })
