import {
  channelOf,
  CLOSE_CODES,
  groupEventSchema,
  SOCKET_PATH,
} from '@halfpast/contract/groupEvents'

import type { GroupEvents } from '@/platform/groupEvents'

const FIRST_RETRY_MS = 500
const LONGEST_RETRY_MS = 30_000

/** Doubles each time, and is spread so that a restarted server is not met by everyone at once. */
export const retryDelayMs = (failures: number, random = Math.random()) =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (1 - random / 2)

export const socketEvents =
  (serverUrl: string): GroupEvents =>
  (groupId, token, { onDrop, onEnd, onEvent }) => {
    let socket: WebSocket
    let retry: ReturnType<typeof setTimeout> | undefined
    let failures = 0
    let stopped = false

    const connect = () => {
      socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}${SOCKET_PATH}`)
      socket.addEventListener('open', () =>
        socket.send(JSON.stringify({ channel: channelOf(groupId), token, type: 'join' })),
      )
      socket.addEventListener('message', ({ data }) => {
        // A later server may send kinds of event that this version doesn't know.
        const event = groupEventSchema.safeParse(JSON.parse(data)).data
        if (stopped || !event) return
        failures = 0
        onEvent(event)
      })
      socket.addEventListener('close', ({ code }) => {
        if (stopped) return
        if (code === CLOSE_CODES.signedOut) return onEnd('signedOut')
        if (code === CLOSE_CODES.notMember) return onEnd('notMember')
        retry = setTimeout(connect, retryDelayMs(failures++))
        onDrop()
      })
    }
    connect()

    return () => {
      stopped = true
      clearTimeout(retry)
      socket.close()
    }
  }
