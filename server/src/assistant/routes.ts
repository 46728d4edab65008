import { parseReplySchema, parseRequestSchema } from '@halfpast/contract/assistant'

import type { Routes } from '../http/routes'
import { parseQuestion } from './parse'

export const assistantRoutes: Routes = async (app, { context }) => {
  app.post(
    '/assistant/parse',
    {
      schema: {
        summary: 'The fields of a question in plain English, and the places that it may mean',
        body: parseRequestSchema,
        response: { 200: parseReplySchema },
      },
    },
    ({ body }) => parseQuestion(context.places, body, context.clock.now()),
  )
}
