import formBody from '@fastify/formbody'
import { emailSchema, verifyRequestSchema } from '@halfpast/contract/accounts'
import { Refusal } from '@halfpast/contract/errors'
import { z, ZodError } from 'zod'

import { type CommunityRoutes, MAIL_LIMIT } from '../accounts/community'
import { sendCode } from '../accounts/emailCodes'
import { PAGE_HEADERS } from '../accounts/webPage'
import { REFUSAL_STATUS } from '../http/errors'
import { deleteAccountWithCode } from './accountDeletion'
import { addressPage, codePage, deletedPage } from './deletionPages'

const formSchema = z.object({ email: z.string(), code: z.string().optional() })

/** The web page on which someone without the app can delete their account. */
export const deletionRoutes: CommunityRoutes = async (app, { context, db, now }) => {
  await app.register(formBody)

  const submit = async (form: z.infer<typeof formSchema>) => {
    const email = emailSchema.parse(form.email)
    if (form.code === undefined) {
      await sendCode(db, context.mailer, { email, purpose: 'deleteAccount' }, now())
      return codePage(email)
    }
    await deleteAccountWithCode(db, verifyRequestSchema.parse(form), now())
    return deletedPage(email)
  }

  app.get('/delete-account', { schema: { hide: true } }, (_, reply) =>
    reply.headers(PAGE_HEADERS).send(addressPage()),
  )
  app.post(
    '/delete-account',
    { config: MAIL_LIMIT, schema: { hide: true, body: formSchema } },
    async ({ body }, reply) => {
      const html = await submit(body).catch((error: unknown) => {
        if (!(error instanceof Refusal || error instanceof ZodError)) throw error
        const refusal =
          error instanceof Refusal
            ? error
            : ({ kind: 'invalid', message: error.issues[0]?.message } as const)
        reply.code(REFUSAL_STATUS[refusal.kind])
        return (body.code === undefined ? addressPage : codePage)(body.email, refusal.message)
      })
      return reply.headers(PAGE_HEADERS).send(html)
    },
  )
}
