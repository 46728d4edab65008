import type { WebSocket } from '@fastify/websocket'
import { Refusal } from '@halfpast/contract/errors'
import {
  CLOSE_CODES,
  groupIdOf,
  joinMessageSchema,
  SOCKET_PATH,
} from '@halfpast/contract/groupEvents'
import { ZodError } from 'zod'

import type { CommunityRoutes } from '../accounts/community'
import { authenticate } from '../accounts/sessions'
import { listenForNotices } from '../database/notices'
import { requireRole } from './access'
import { createAudience } from './audience'

const JOIN_WITHIN_MS = 10_000
const PING_EVERY_MS = 25_000
/** On each server, so that one account cannot take the connections that boards need. */
export const MAX_SOCKETS_PER_USER = 20

const closeCodeOf = (error: unknown) => {
  if (error instanceof SyntaxError || error instanceof ZodError) return CLOSE_CODES.badMessage
  if (!(error instanceof Refusal)) return CLOSE_CODES.tryLater
  return error.kind === 'signed_out' ? CLOSE_CODES.signedOut : CLOSE_CODES.notMember
}

/** Keeps a quiet socket open through proxies, and drops one whose phone has gone. */
const keepAlive = (socket: WebSocket) => {
  let answered = true
  const timer = setInterval(() => {
    if (answered) socket.ping()
    else socket.terminate()
    answered = false
  }, PING_EVERY_MS)
  socket.on('pong', () => (answered = true)).once('close', () => clearInterval(timer))
}

/** Counts each user's sockets while they are open. It gives false for one too many. */
const createQuota = () => {
  const counts = new Map<string, number>()
  const add = (userId: string, change: number) => {
    const count = (counts.get(userId) ?? 0) + change
    if (count > 0) counts.set(userId, count)
    else counts.delete(userId)
    return count
  }
  return (userId: string, socket: WebSocket) => {
    socket.once('close', () => add(userId, -1))
    return add(userId, 1) <= MAX_SOCKETS_PER_USER
  }
}

export const socketRoutes: CommunityRoutes = async (app, { context, db, now }) => {
  const { databaseUrl } = context.settings
  if (!databaseUrl) return
  const audience = createAudience(db)
  const takePlace = createQuota()
  const notices = listenForNotices(databaseUrl, {
    onNotice: audience.hear,
    onLost: audience.disconnectAll,
  })
  app.addHook('onClose', notices.close)

  const join = async (socket: WebSocket, message: Buffer) => {
    const { channel, token } = joinMessageSchema.parse(JSON.parse(message.toString()))
    const groupId = groupIdOf(channel)
    const { userId, sessionId } = await authenticate(db, token, now())
    const isReady = (await notices.isListening()) && socket.readyState === socket.OPEN
    if (!isReady || !takePlace(userId, socket)) return socket.close(CLOSE_CODES.tryLater)
    const subscriber = { groupId, userId, sessionId, socket }
    socket.once('close', () => audience.remove(subscriber))
    await audience.add(subscriber, async () =>
      requireRole(db, await authenticate(db, token, now()), groupId, 'member'),
    )
  }

  app.get(SOCKET_PATH, { websocket: true, schema: { hide: true } }, (socket) => {
    const refuse = () => socket.close(CLOSE_CODES.badMessage)
    const deadline = setTimeout(refuse, JOIN_WITHIN_MS)
    socket.once('close', () => clearTimeout(deadline))
    socket.once('message', (message: Buffer) => {
      clearTimeout(deadline)
      socket.once('message', refuse)
      join(socket, message).catch((error: unknown) => socket.close(closeCodeOf(error)))
    })
    keepAlive(socket)
  })
}
