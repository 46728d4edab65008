import { accuracyReplySchema } from '@halfpast/contract/accuracy'
import { adelaideDate } from '@halfpast/contract/time'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'

import type { Context } from '../context'
import { liveReplies } from '../http/cachedReply'
import type { Experience } from './learn/experience'
import { accuracyOf } from './score/accuracy'

type Options = { context: Context; experience: Experience }

export const accuracyRoutes: FastifyPluginAsyncZod<Options> = async (
  app,
  { context, experience },
) => {
  const sendLive = liveReplies(context)

  app.get(
    '/accuracy',
    {
      schema: {
        summary: 'How the timetable, the agency and Halfpast have scored over the last 7 days',
        response: { 200: accuracyReplySchema },
      },
    },
    (_, reply) =>
      sendLive(reply, () => accuracyOf(experience.tallies, adelaideDate(context.clock.now()))),
  )
}
