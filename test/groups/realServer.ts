import { smtpMailer } from '@halfpast/server/mail/mailer'
import { vi } from 'vitest'
import { WebSocket } from 'ws'

import { socketEvents } from '@/api/groupSocket'
import type { GroupEvents } from '@/platform/groupEvents'

import { startInbox } from '../../dev/inbox'
import { gtfsZipOf } from '../support/network'
import { startStack } from '../support/stack'

// Node 20 has no WebSocket. Unlike a phone's, that of ws throws an error that nobody listens for.
vi.stubGlobal(
  'WebSocket',
  class extends WebSocket {
    constructor(url: string) {
      super(url)
      this.on('error', () => {})
    }
  },
)

const MAIL_FROM = 'Halfpast <hello@halfpast.test>'

const ROUTES = [
  'GAWC train',
  'SALIS train',
  'G10 long="Blair Athol to Marion"',
  '491 long="Gawler to Hewett"',
  '926 school long="Modbury High School to Modbury"',
  '506 long="Paradise Interchange to Modbury North"',
  '9260 long="Mount Barker to Nairne"',
  ...Array.from({ length: 200 }, (_, index) => `B${index + 1}`),
]
const NETWORK = ROUTES.map((route) => `route ${route}\n  A B\n  08:00 08:10`).join('\n')

type Options = Parameters<typeof startStack>[0]

/** The real server on a new database, sending its mail by SMTP to a loopback inbox. */
export const startCommunity = async ({ settings, ...options }: Options = {}) => {
  const inbox = await startInbox()
  const stack = await startStack({
    database: !settings?.DATABASE_URL,
    mailer: smtpMailer(inbox.smtpUrl, MAIL_FROM),
    settings: { MAIL_FROM, PUBLIC_URL: 'https://halfpast.test', ...settings },
    ...options,
  })
  const subscriptions: (() => void)[] = []
  const events: GroupEvents = (...subscription) => {
    const stop = socketEvents(stack.url)(...subscription)
    subscriptions.push(stop)
    return stop
  }

  return {
    ...stack,
    inbox,
    events,
    codeFor: inbox.codeFor,
    databaseUrl: stack.context.settings.databaseUrl,
    close: async () => {
      for (const stop of subscriptions) stop()
      await Promise.all([stack.close(), inbox.close()])
    },
  }
}

export type Community = Awaited<ReturnType<typeof startCommunity>>

/** The same on a small network with a route for each test, reached through the app's own socket client. */
export const startReal = async (options: Options = {}) =>
  startCommunity({ zip: await gtfsZipOf(NETWORK), ...options })
