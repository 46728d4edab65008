import type { GroupEvents } from '@/platform/groupEvents'

/** The real server or its fake. */
export type Backend = {
  url: string
  events: GroupEvents
  codeFor: (email: string) => string | undefined
  advance: (ms: number) => Promise<void>
  close: () => Promise<unknown>
}

let callCount = 0

/** Each call comes by proxy from a network of its own, so that riders share no address's limit. */
const newAddress = () => `2001:db8:${(++callCount).toString(16)}::1`

/** Sends "METHOD /path". `outcome` is "ok", or the status and error code, as in "403 not_member". */
export const callerOf = (url: string, token?: string) => async (route: string, json?: unknown) => {
  const [method, path] = route.split(' ')
  const response = await fetch(`${url}${path}`, {
    method,
    headers: {
      'x-forwarded-for': newAddress(),
      ...(token && { authorization: `Bearer ${token}` }),
      ...(json !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(json),
  })
  const body = JSON.parse(await response.text())
  return {
    body,
    headers: response.headers,
    outcome: response.ok ? 'ok' : `${response.status} ${body.error.code}`,
  }
}

type Door = Pick<Backend, 'url' | 'codeFor'>

let riderCount = 0

export const newEmail = () => `rider${++riderCount}@example.com`

export const signIn = async ({ url, codeFor }: Door, email = newEmail()) => {
  await callerOf(url)('POST /auth/email-code', { email })
  const { body } = await callerOf(url)('POST /auth/verify', { email, code: codeFor(email) })
  return { email, token: body.token, userId: body.profile.userId, call: callerOf(url, body.token) }
}

export type Rider = Awaited<ReturnType<typeof signIn>>

/** Signed in, named and ready to post. */
export const newRider = async (backend: Door, displayName = 'Rider') => {
  const rider = await signIn(backend)
  await rider.call('PATCH /me', { displayName, acceptRules: true })
  return rider
}

export const newRiders = (backend: Door, count: number) =>
  Promise.all(Array.from({ length: count }, () => newRider(backend)))

let routeCount = 0

/** A route of the test network that has no group yet. */
export const newRouteId = () => `B${++routeCount}`

/** The first rider creates the group, and the others join in order. Gives its id. */
export const groupOf = async (
  [creator, ...others]: Rider[],
  routeId = newRouteId(),
): Promise<string> => {
  const { id } = (await creator.call('POST /groups', { routeId })).body
  for (const rider of others) await rider.call(`POST /groups/${id}/members`)
  return id
}

export const post = (rider: Pick<Rider, 'call'>, groupId: string, text: string, more = {}) =>
  rider.call(`POST /groups/${groupId}/posts`, { text, ...more })

export const feedOf = async (rider: Rider, groupId: string) =>
  (await rider.call(`GET /groups/${groupId}/posts`)).body.posts

export const textsOf = async (rider: Rider, groupId: string) =>
  (await feedOf(rider, groupId)).map(({ text }) => text)

/** Subscribes, and once answered gives a growing list of what the subscription has heard. */
export const follow = (
  { events }: Pick<Backend, 'events'>,
  { token }: Pick<Rider, 'token'>,
  groupId: string,
) =>
  new Promise<{ heard: string[]; stop: () => void }>((resolve) => {
    const heard: string[] = []
    const hear = (line: string) => {
      heard.push(line)
      resolve({ heard, stop: () => stop() })
    }
    const stop = events(groupId, token, {
      onEvent: (event) => hear('post' in event ? `${event.type} ${event.post.text}` : event.type),
      onDrop: () => hear('dropped'),
      onEnd: hear,
    })
  })
