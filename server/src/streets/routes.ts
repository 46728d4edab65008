import { requireInRegion } from '@halfpast/contract/region'
import { walkReplySchema, walkRequestSchema } from '@halfpast/contract/walk'

import type { Routes } from '../http/routes'
import { createWalker } from './walker'

export const streetRoutes: Routes = async (app, { context }) => {
  const walker = createWalker(context.streets)
  app.addHook('onClose', walker.close)

  app.post(
    '/walk',
    {
      schema: {
        summary: 'The shortest walk between two points, with directions',
        body: walkRequestSchema,
        response: { 200: walkReplySchema },
      },
    },
    async ({ body: { from, to } }) => {
      requireInRegion(from, to)
      return { walk: await walker.walk({ from, to }) }
    },
  )
}
