import { afterAll, expect, test } from 'vitest'

import { newPasskey } from './authenticator'
import { startReal } from './realServer'
import { callerOf, groupOf, newRiders, newRouteId, post } from './riders'

const server = await startReal()
afterAll(server.close)

// The routes that end a session come last, since the riders are shared.
const TABLE = `
                                       stranger  non-member  removed  other-moderator  member  moderator
GET /me                                     401         200      200              200     200        200
PATCH /me                                   401         200      200              200     200        200
POST /auth/passkey/register/options         401         200      200              200     200        200
POST /auth/passkey/register                 401         400      400              400     400        400
GET /me/devices                             401         200      200              200     200        200
DELETE /me/passkeys/{id}                    401         200      200              200     200        200
GET /groups                                 401         200      200              200     200        200
POST /groups/search                         401         200      200              200     200        200
POST /groups                                401         200      403              200     200        200
GET /groups/{id}                            401         200      200              200     200        200
POST /groups/{id}/members                   401         200      403              200     200        200
GET /groups/{id}/members                    401         403      403              403     403        200
DELETE /groups/{id}/members/me              401         403      403              403     200        200
DELETE /groups/{id}/members/{userId}        401         403      403              403     403        200
DELETE /groups/{id}/removal-notice          401         200      200              200     200        200
GET /groups/{id}/posts                      401         403      403              403     200        200
POST /groups/{id}/posts                     401         403      403              403     200        200
POST /posts/{id}/report                     401         403      403              403     200        200
POST /posts/{id}/restore                    401         403      403              403     403        200
DELETE /posts/{id}                          401         403      403              403     403        200
PUT /me/blocks/{id}                         401         200      200              200     200        200
GET /me/blocks                              401         200      200              200     200        200
DELETE /me/blocks/{id}                      401         200      200              200     200        200
POST /auth/sign-out-others                  401         200      200              200     200        200
POST /auth/sign-out                         401         200      200              200     200        200
DELETE /me                                  401         200      200              200     200        200`

const rows = TABLE.split('\n')
  .slice(2)
  .map((row) => row.split(/ {2,}/))
const OPEN_TO_ALL = [
  'GET /auth/methods',
  'POST /auth/email-code',
  'POST /auth/verify',
  'POST /auth/passkey/assert/options',
  'POST /auth/passkey/assert',
]

test('the table names every route of accounts and groups', async () => {
  const { paths } = await server.get('/openapi.json')
  const routes = Object.keys(paths)
    .filter((path) => /^\/(auth|me|groups|posts)\b/.test(path))
    .flatMap((path) => Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`))
  expect(new Set(routes)).toEqual(new Set([...OPEN_TO_ALL, ...rows.map(([route]) => route)]))
})

let riders = await newRiders(server, 6)

test.each(rows)('%s', async (route, ...expected) => {
  if (route === 'DELETE /me') riders = await newRiders(server, 6)
  const [author, ...askers] = riders
  const [, removed, otherModerator, member, moderator] = askers
  const routeId = newRouteId()
  const groupId = await groupOf([moderator, author, member, removed], routeId)
  await groupOf([otherModerator, author])
  await moderator.call(`DELETE /groups/${groupId}/members/${removed.userId}`)
  await server.advance(30_000)
  const postId = (await post(author, groupId, 'Running late')).body.id

  const target = route
    .replace('groups/{id}', `groups/${groupId}`)
    .replace('posts/{id}', `posts/${postId}`)
    .replace(/\{\w+\}/, author.userId)
  const unasked = newPasskey().create({ challenge: 'unasked', rp: { id: 'localhost' } })
  const json = /^(POST|PATCH)/.test(route)
    ? { routeId, text: 'Hello', displayName: 'Kim', ...unasked }
    : undefined

  const statuses = []
  for (const { call, email } of [{ call: callerOf(server.url), email: '' }, ...askers]) {
    const { body, headers, outcome } = await call(target, json)
    statuses.push(outcome === 'ok' ? '200' : outcome.slice(0, 3))
    expect(JSON.stringify(body).replaceAll(email, '')).not.toContain('@')
    expect(headers.get('cache-control')).toBe('no-store')
  }
  expect(statuses).toEqual(expected)
})
