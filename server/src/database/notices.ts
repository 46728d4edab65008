import { sql } from 'kysely'
import { Client } from 'pg'

import { connectionTo, type Db } from './database'

/** What one server tells all servers. Only ids, since a post can outgrow NOTIFY's 8,000 bytes. */
export type Notice =
  | { type: 'post.created' | 'post.removed' | 'post.hidden'; groupId: string; postId: string }
  | { type: 'member.gone'; groupId: string; userId: string }
  | { type: 'members.changed'; groupId: string; memberCount: number; moderatorId: string }
  | { type: 'session.ended'; sessionId: string }

const CHANNEL = 'halfpast'
const RETRY_MS = 1000
const HEARTBEAT_MS = 20_000

/** In a transaction, the notices go out when it commits, and not at all if it fails. */
export const announce = async (db: Db, notices: Notice[]) => {
  if (notices.length === 0) return
  const payloads = notices.map((notice) => JSON.stringify(notice))
  await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) payload`.execute(
    db,
  )
}

type Handlers = {
  onNotice: (notice: Notice) => void
  /** Notices may have been missed. */
  onLost: () => void
}

/** Holds one connection that LISTENs, and replaces it whenever it breaks. */
export const listenForNotices = (url: string, { onNotice, onLost }: Handlers) => {
  let client: Client
  let listening: Promise<boolean>
  let timer: NodeJS.Timeout | undefined
  let closed = false

  const connect = () => {
    const own = (client = new Client(connectionTo(url)))
    let dropped = false
    const drop = () => {
      if (dropped || closed) return false
      dropped = true
      listening = Promise.resolve(false)
      void own.end()
      clearTimeout(timer)
      timer = setTimeout(connect, RETRY_MS)
      onLost()
      return false
    }
    const start = async () => {
      await own.connect()
      await own.query(`listen ${CHANNEL}`)
      return true
    }
    own.on('error', drop).on('end', drop)
    own.on('notification', ({ payload }) => payload && onNotice(JSON.parse(payload)))
    timer = setInterval(() => void own.query('select 1').catch(drop), HEARTBEAT_MS)
    listening = start().catch(drop)
  }
  connect()

  return {
    isListening: () => listening,
    close: async () => {
      closed = true
      clearTimeout(timer)
      await client.end()
    },
  }
}
