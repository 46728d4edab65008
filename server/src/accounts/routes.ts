import {
  codeRequestSchema,
  devicesSchema,
  passkeyAssertionSchema,
  passkeyCreationOptionsSchema,
  passkeyRegistrationSchema,
  passkeyRequestOptionsSchema,
  profileChangeSchema,
  userProfileSchema,
  signedInSchema,
  verifyRequestSchema,
} from '@halfpast/contract/accounts'

import {
  ACTION,
  type CommunityRoutes,
  EMPTY,
  emptyReply,
  MAIL_LIMIT,
  STRANGER_LIMIT,
} from './community'
import { listDevices, removePasskey } from './devices'
import { sendCode } from './emailCodes'
import {
  beginAssertion,
  beginRegistration,
  finishRegistration,
  signInWithPasskey,
} from './passkeys'
import { changeProfile, readProfile, signInWithCode } from './profiles'
import { relyingPartyOf } from './relyingParty'
import { endOtherSessions, endOwnSession } from './sessions'

export const accountRoutes: CommunityRoutes = async (app, { context, db, now, actorOf }) => {
  const party = () => relyingPartyOf(context.settings)
  const signedIn = { 200: signedInSchema }
  const profile = { 200: userProfileSchema }

  app.post(
    '/auth/email-code',
    { config: MAIL_LIMIT, schema: { body: codeRequestSchema, response: EMPTY } },
    ({ body }) =>
      sendCode(db, context.mailer, { ...body, purpose: 'signIn' }, now()).then(emptyReply),
  )
  app.post(
    '/auth/verify',
    { config: STRANGER_LIMIT, schema: { body: verifyRequestSchema, response: signedIn } },
    ({ body }) => signInWithCode(db, body, now()),
  )
  app.post('/auth/sign-out', { schema: { response: EMPTY } }, async (request) =>
    endOwnSession(db, await actorOf(request)).then(emptyReply),
  )
  app.post('/auth/sign-out-others', { schema: { response: EMPTY } }, async (request) =>
    endOtherSessions(db, await actorOf(request)).then(emptyReply),
  )

  app.post(
    '/auth/passkey/register/options',
    { schema: { response: { 200: passkeyCreationOptionsSchema } } },
    async (request) => beginRegistration(db, party(), await actorOf(request)),
  )
  app.post(
    '/auth/passkey/register',
    { schema: { body: passkeyRegistrationSchema, response: profile } },
    async (request) => finishRegistration(db, party(), await actorOf(request), request.body),
  )
  app.post(
    '/auth/passkey/assert/options',
    { config: STRANGER_LIMIT, schema: { response: { 200: passkeyRequestOptionsSchema } } },
    () => beginAssertion(db, party(), now()),
  )
  app.post(
    '/auth/passkey/assert',
    { config: STRANGER_LIMIT, schema: { body: passkeyAssertionSchema, response: signedIn } },
    ({ body }) => signInWithPasskey(db, party(), body, now()),
  )

  app.get('/me', { schema: { response: profile } }, async (request) =>
    readProfile(db, (await actorOf(request)).userId),
  )
  app.patch('/me', { schema: { body: profileChangeSchema, response: profile } }, async (request) =>
    changeProfile(db, await actorOf(request), request.body),
  )
  app.get('/me/devices', { schema: { response: { 200: devicesSchema } } }, async (request) =>
    listDevices(db, await actorOf(request)),
  )
  app.delete('/me/passkeys/:id', ACTION, async (request) =>
    removePasskey(db, await actorOf(request), request.params.id).then(emptyReply),
  )
}
