import { parseReplySchema, parseRequestSchema } from '@halfpast/contract/assistant'

import type { Routes } from '../http/routes'
import { parseQuestion } from './parse'

/** A regular expression is compiled on its first two uses, which would hold up a server in service. */
const WARM_UP = [
  'Least walking from the airport to Norwood by 9 tomorrow, and no trains',
  'Is the 190 or the Gawler line late? How long to walk home from work for a 6pm class',
  "I'm at 9 Jetty Rd. How far is the zoo, and is there a direct bus at 5pm on Sunday?",
]

export const assistantRoutes: Routes = async (app, { context }) => {
  context.timetable.onSwap(() => {
    for (const text of WARM_UP) parseQuestion(context.places, { text }, context.clock.now())
  })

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
