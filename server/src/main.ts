import { CONNECTION_BACKLOG, MAX_LAG_MS } from './http/limits'
import { smtpMailer } from './mail/mailer'
import { buildServer } from './server'
import { readSettings } from './settings'
import { reasonOf } from './util/reasonOf'

/** How long requests in flight get to finish after SIGTERM. */
const SHUTDOWN_GRACE_MS = 10_000

const start = async () => {
  const settings = readSettings(process.env)
  const { app } = await buildServer({
    settings,
    clock: Date,
    mailer: smtpMailer(settings.smtpUrl, settings.mailFrom),
    maxLagMs: MAX_LAG_MS,
  })
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => {
      app.log.info({ signal }, 'Shutting down')
      setTimeout(() => process.exit(1), SHUTDOWN_GRACE_MS).unref()
      // A connection that was busy would otherwise be kept alive after its reply.
      setInterval(() => app.server.closeIdleConnections(), 100).unref()
      void app.close()
    })
  }
  await app.listen({ host: settings.host, port: settings.port, backlog: CONNECTION_BACKLOG })
}

start().catch((error: unknown) => {
  console.error(`Halfpast could not start. ${reasonOf(error)}`)
  process.exit(1)
})
