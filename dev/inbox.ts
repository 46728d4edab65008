import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo, Server } from 'node:net'
import type { Readable } from 'node:stream'
import { callbackify } from 'node:util'

import type { Mail } from '@halfpast/server/mail/mailer'
import escapeHtml from 'escape-html'
import { simpleParser } from 'mailparser'
import { SMTPServer, type SMTPServerSession } from 'smtp-server'

const HOST = '127.0.0.1'
const SHOWN = 30

const article = ({ to, subject, text }: Mail) =>
  `<article><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p><pre>${escapeHtml(text)}</pre></article>`

const page = (messages: Mail[]) => `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta http-equiv="refresh" content="5">
<meta name="viewport" content="width=device-width"><title>Halfpast inbox</title>
<style>
  body { color-scheme: light dark; font: 16px system-ui; max-width: 36rem; margin: 2rem auto; padding: 0 1rem }
  article { border-top: 1px solid #8886 } pre { font: inherit; white-space: pre-wrap }
</style>
<h1>Development inbox</h1>
${messages.slice(-SHOWN).toReversed().map(article).join('') || '<p>Sign in with any address, and its code lands here.</p>'}`

const listen = async (server: Server, port: number) => {
  await once(server.listen(port, HOST), 'listening')
  return `${HOST}:${(server.address() as AddressInfo).port}`
}

/** An SMTP server on loopback that delivers nothing, and shows its mail at `/` and `/messages`. */
export const startInbox = async ({ smtpPort = 0, pagePort = 0 } = {}) => {
  const messages: Mail[] = []
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: callbackify(async (stream: Readable, { envelope }: SMTPServerSession) => {
      const { subject = '', text = '' } = await simpleParser(stream)
      for (const { address } of envelope.rcptTo) messages.push({ to: address, subject, text })
    }),
  })
  smtp.on('error', (error) => console.warn(`Inbox: ${error.message}`))
  const web = createServer((request, response) => {
    const asJson = request.url === '/messages'
    response.setHeader('content-type', asJson ? 'application/json' : 'text/html')
    response.end(asJson ? JSON.stringify(messages) : page(messages))
  })

  return {
    smtpUrl: `smtp://${await listen(smtp.server, smtpPort)}`,
    pageUrl: `http://${await listen(web, pagePort)}`,
    messages,
    /** The sign-in code in the newest message to an address. */
    codeFor: (address: string) =>
      messages.findLast(({ to }) => to === address)?.text.match(/\b\d{6}\b/)?.[0],
    close: async () => {
      web.close().closeAllConnections()
      await new Promise<void>((resolve) => smtp.close(resolve))
    },
  }
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>
