import { errorReplySchema } from '@halfpast/contract/errors'
import fc from 'fast-check'
import { afterAll, expect, test } from 'vitest'

import { startStack } from '../support/stack'
import { requestsFor, type Operation } from './requests'

const stack = await startStack({
  database: true,
  settings: { PUBLIC_URL: 'https://halfpast.example', CONTACT_EMAIL: 'help@halfpast.example' },
})
afterAll(stack.close)

const { paths }: { paths: Record<string, Record<string, Operation>> } =
  await stack.get('/openapi.json')
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ method, path, operation })),
)

const { stops, routes, trips } = stack.context.timetable.current()
const stopIds = stops.map(({ id }) => id)
const routeIds = routes.map(({ id }) => id)

let riders = 0
let senders = 0

/** So that no rate limit answers in the route's place. */
const newAddress = () => `2001:db8:${(++senders).toString(16)}::1`

/** A new rider for each route, since some routes end the session or the account. */
const signIn = async () => {
  const email = `rider${riders++}@example.com`
  await stack.app.inject({
    method: 'POST',
    url: '/auth/email-code',
    body: { email },
    remoteAddress: newAddress(),
  })
  const { token } = await stack.post('/auth/verify', {
    email,
    code: /\d{6,}/.exec(stack.mail.at(-1)!.text)![0],
  })
  const headers = { authorization: `Bearer ${token}` }
  await stack.app.inject({
    method: 'PATCH',
    url: '/me',
    headers,
    body: { displayName: 'Rider', acceptRules: true },
  })
  await stack.app.inject({ method: 'POST', url: '/groups', headers, body: { routeId: 'BEL' } })
  const [{ id }] = (await stack.app.inject({ url: '/groups?routeId=BEL', headers })).json().groups
  await stack.app.inject({ method: 'POST', url: `/groups/${id}/members`, headers })
  return { headers, groupId: id }
}

test('/openapi.json describes the routes', () => {
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining(['/departures', '/plan', '/groups/{id}/posts']),
  )
})

test.each(operations)(
  '$method $path answers or refuses any input',
  async ({ method, path, operation }) => {
    const { headers, groupId } = await signIn()
    const ids = { stops: stopIds, trips: trips.ids.slice(0, 2000), trains: ['gawler', 'tram'] }[
      path.split('/')[1]!
    ] ?? [groupId]
    const known = {
      id: ids,
      stopId: stopIds,
      toStopId: stopIds,
      from: stopIds,
      to: stopIds,
      routeId: routeIds,
    }
    await fc.assert(
      fc.asyncProperty(requestsFor(path, operation, known), async ({ url, payload }) => {
        const type = payload === undefined ? {} : { 'content-type': 'application/json' }
        const reply = await stack.app.inject({
          method,
          url,
          payload,
          headers: { ...headers, ...type },
          remoteAddress: newAddress(),
        })
        expect(reply.statusCode).toBeLessThan(500)
        expect(reply.statusCode < 400 || errorReplySchema.safeParse(reply.json()).success).toBe(
          true,
        )
      }),
      { seed: 2027, numRuns: operation.parameters || operation.requestBody ? 120 : 1 },
    )
  },
)
