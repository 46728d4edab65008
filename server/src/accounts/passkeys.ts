import {
  type PasskeyAssertion,
  passkeyCreationOptionsSchema,
  type PasskeyRegistration,
  passkeyRequestOptionsSchema,
} from '@halfpast/contract/accounts'
import { Refusal } from '@halfpast/contract/errors'
import { MINUTE_MS } from '@halfpast/contract/time'
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server'

import type { Db } from '../database/database'
import { isOutage } from '../database/outage'
import { readProfile, signIn } from './profiles'
import type { RelyingParty } from './relyingParty'
import { sha256 } from './secrets'
import type { Actor } from './sessions'

const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS
/** COSE ids of ES256 and RS256, which between them cover every passkey provider. */
const ALGORITHMS = [-7, -257]

const refused = () =>
  new Refusal('invalid', 'passkey_refused', "That passkey didn't work. An e-mail code always does.")

const keepChallenge = (db: Db, challenge: string, userId: string | null, now: Date) =>
  db
    .insertInto('passkeyChallenges')
    .values({
      challengeHash: sha256(challenge),
      userId,
      expiresAt: new Date(now.getTime() + CHALLENGE_LIFETIME_MS),
    })
    .execute()

/** What any answer must match. Checking its challenge spends it, so a replay fails. */
const expectations = (db: Db, party: RelyingParty, userId: string | null, now: Date) => ({
  expectedRPID: party.id,
  expectedOrigin: party.origins,
  expectedChallenge: async (challenge: string) => {
    const { numDeletedRows } = await db
      .deleteFrom('passkeyChallenges')
      .where('challengeHash', '=', sha256(challenge))
      .where('userId', 'is not distinct from', userId)
      .where('expiresAt', '>', now)
      .executeTakeFirst()
    return numDeletedRows > 0n
  },
})

// The library throws a plain Error for each way in which an answer can be wrong.
const refuseUnlessOutage = (error: unknown) => {
  throw isOutage(error) ? error : refused()
}

export const beginRegistration = async (db: Db, party: RelyingParty, { userId, now }: Actor) => {
  const { email, displayName } = await readProfile(db, userId)
  const known = await db.selectFrom('passkeys').select('id').where('userId', '=', userId).execute()
  const options = await generateRegistrationOptions({
    rpName: 'Halfpast',
    rpID: party.id,
    userID: new TextEncoder().encode(userId),
    userName: email,
    userDisplayName: displayName ?? email,
    excludeCredentials: known,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    supportedAlgorithmIDs: ALGORITHMS,
    timeout: CHALLENGE_LIFETIME_MS,
  })
  await keepChallenge(db, options.challenge, userId, now)
  return passkeyCreationOptionsSchema.parse(options)
}

export const finishRegistration = async (
  db: Db,
  party: RelyingParty,
  { userId, now }: Actor,
  answer: PasskeyRegistration,
) => {
  const { registrationInfo } = await verifyRegistrationResponse({
    ...expectations(db, party, userId, now),
    response: { ...answer, clientExtensionResults: {} },
    supportedAlgorithmIDs: ALGORITHMS,
  }).catch(refuseUnlessOutage)
  if (!registrationInfo) throw refused()
  const { id, publicKey, counter } = registrationInfo.credential
  await db
    .insertInto('passkeys')
    .values({ id, userId, publicKey: Buffer.from(publicKey), counter, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(refused)
  return readProfile(db, userId)
}

/** Names no account or passkey: the phone offers those that it holds. */
export const beginAssertion = async (db: Db, party: RelyingParty, now: Date) => {
  const options = await generateAuthenticationOptions({
    rpID: party.id,
    userVerification: 'required',
    timeout: CHALLENGE_LIFETIME_MS,
  })
  await keepChallenge(db, options.challenge, null, now)
  return passkeyRequestOptionsSchema.parse(options)
}

export const signInWithPasskey = async (
  db: Db,
  party: RelyingParty,
  answer: PasskeyAssertion,
  now: Date,
) => {
  const { id, userId, publicKey, counter } = await db
    .selectFrom('passkeys')
    .selectAll()
    .where('id', '=', answer.id)
    .executeTakeFirstOrThrow(refused)
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expectations(db, party, null, now),
    response: { ...answer, clientExtensionResults: {} },
    credential: { id, publicKey: new Uint8Array(publicKey), counter: Number(counter) },
  }).catch(refuseUnlessOutage)
  if (!verified) throw refused()
  await db
    .updateTable('passkeys')
    .set({ counter: authenticationInfo.newCounter, lastUsedAt: now })
    .where('id', '=', id)
    .execute()
  return signIn(db, userId, now)
}

export const deleteExpiredChallenges = (db: Db, now: Date) =>
  db.deleteFrom('passkeyChallenges').where('expiresAt', '<=', now).execute()
