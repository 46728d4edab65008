import { once } from 'node:events'

import { smtpMailer } from '@halfpast/server/mail/mailer'
import { SMTPServer } from 'smtp-server'
import { expect, onTestFinished, test } from 'vitest'

const MAIL = { to: 'rider@example.com', subject: 'Your code', text: '123456' }

/** An SMTP server that takes any login, even in clear, and lists what it was given. */
const startSmtp = async (options: object) => {
  const heard: string[] = []
  const smtp = new SMTPServer({
    ...options,
    allowInsecureAuth: true,
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username }, { secure }, done) => {
      heard.push(secure ? 'encrypted password' : 'clear password')
      done(null, { user: username })
    },
    onData: (stream, _, done) => {
      heard.push('mail')
      stream.resume().on('end', done)
    },
  }).on('error', () => {})
  await once(smtp.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => new Promise((closed) => smtp.close(closed)))
  return { host: `127.0.0.1:${smtp.server.address().port}`, heard }
}

const sendBy = (url: string) => smtpMailer(url, 'hello@halfpast.test').send(MAIL)

test('a password is never sent to a server that offers no STARTTLS', async () => {
  const { host, heard } = await startSmtp({ disabledCommands: ['STARTTLS'] })
  await expect(sendBy(`smtp://me:secret@${host}`)).rejects.toMatchObject({ code: 'ETLS' })
  expect(heard).toEqual([])
})

test('a password is sent once STARTTLS has encrypted the connection', async () => {
  const { host, heard } = await startSmtp({})
  await sendBy(`smtp://me:secret@${host}?tls.rejectUnauthorized=false`)
  expect(heard).toEqual(['encrypted password', 'mail'])
})

test('a relay that needs no password needs no STARTTLS', async () => {
  const { host, heard } = await startSmtp({ disabledCommands: ['STARTTLS'] })
  await sendBy(`smtp://${host}`)
  expect(heard).toEqual(['mail'])
})
