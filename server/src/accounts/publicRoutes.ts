import { contactSchema, signInMethodsSchema } from '@halfpast/contract/accounts'
import addressparser from 'nodemailer/lib/addressparser'

import type { Routes } from '../http/routes'
import type { Settings } from '../settings'
import { privacyPage } from './privacyPage'
import { androidAssetLinks, appleAssociation } from './relyingParty'
import { PAGE_HEADERS } from './webPage'

const contactAddress = ({ contactEmail, mailFrom = '' }: Settings) =>
  contactEmail ?? addressparser(mailFrom, { flatten: true })[0]?.address ?? null

/** What needs neither an account nor the database. */
export const publicRoutes: Routes = async (app, { context: { settings } }) => {
  const hidden = { schema: { hide: true } }
  app.get('/.well-known/apple-app-site-association', hidden, () => appleAssociation(settings))
  app.get('/.well-known/assetlinks.json', hidden, () => androidAssetLinks(settings))
  app.get('/contact', { schema: { response: { 200: contactSchema } } }, () => ({
    email: contactAddress(settings),
  }))
  app.get('/auth/methods', { schema: { response: { 200: signInMethodsSchema } } }, () => ({
    passkeys: settings.publicUrl !== undefined,
  }))
  app.get('/privacy', hidden, (_, reply) =>
    reply.headers(PAGE_HEADERS).send(privacyPage(contactAddress(settings))),
  )
}
