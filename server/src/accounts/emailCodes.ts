import { CODE_LIFETIME_MIN } from '@halfpast/contract/accounts'
import { Refusal } from '@halfpast/contract/errors'
import { DAY_MS, MINUTE_MS } from '@halfpast/contract/time'
import { sql } from 'kysely'

import type { Db } from '../database/database'
import type { Mail, Mailer } from '../mail/mailer'
import { hashCode, newCode, sha256 } from './secrets'

const MAX_TRIES = 5
/** Unused codes that one address may be sent. With `MAX_TRIES`, that is 50 guesses a day. */
const SEND_LIMITS = [
  { count: 10, windowMs: DAY_MS },
  { count: 3, windowMs: 10 * MINUTE_MS },
]

const PURPOSES = { signIn: 'sign in to Halfpast', deleteAccount: 'delete your Halfpast account' }
type CodeRequest = { email: string; purpose: keyof typeof PURPOSES }

const codeMail = ({ email, purpose }: CodeRequest, code: string): Mail => ({
  to: email,
  subject: `${code} is your Halfpast code`,
  text: `Enter this code to ${PURPOSES[purpose]}:

${code}

It works once, for ${CODE_LIFETIME_MIN} minutes. If you didn't ask for it, you can ignore this message.
`,
})

/** Salted so that a code is good only for the address and the purpose that its mail named. */
const hashFor = ({ email, purpose }: CodeRequest, code: string) =>
  hashCode(code, sha256(`${purpose} ${email}`))

const tooManyCodes = (waitMs: number) => {
  const minutes = Math.ceil(waitMs / MINUTE_MS)
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`
  const message = `Too many codes were sent to this address. Try again in ${wait}.`
  return new Refusal('too_often', 'too_many_codes', message, Math.ceil(waitMs / 1000))
}

/** Stores a code, if the address may be sent another. */
const reserveCode = (db: Db, emailHash: Buffer, codeHash: Buffer, now: Date) =>
  db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(${emailHash.readBigInt64BE()})`.execute(trx)
    // A failed send counts only once its code was guessed at, so it buys no more guesses.
    await trx
      .deleteFrom('signInCodes')
      .where((eb) => eb.and({ emailHash, failed: true, tries: 0 }))
      .execute()
    const sends = await trx
      .selectFrom('signInCodes')
      .select('sentAt')
      .where('emailHash', '=', emailHash)
      .orderBy('sentAt', 'desc')
      .execute()
    for (const { count, windowMs } of SEND_LIMITS) {
      const oldest = sends[count - 1]
      const waitMs = oldest ? oldest.sentAt.getTime() + windowMs - now.getTime() : 0
      if (waitMs > 0) throw tooManyCodes(waitMs)
    }
    return trx
      .insertInto('signInCodes')
      .values({ emailHash, codeHash, sentAt: now })
      .returning('id')
      .executeTakeFirstOrThrow()
  })

/**
 * The code works before the mail server answers, since its mail can outrun the answer. Nothing here
 * looks at the accounts, so neither the reply nor its timing tells who has one.
 */
export const sendCode = async (db: Db, mailer: Mailer, request: CodeRequest, now: Date) => {
  const emailHash = sha256(request.email)
  const code = newCode()
  const { id } = await reserveCode(db, emailHash, await hashFor(request, code), now)
  const codes = db.updateTable('signInCodes').where('emailHash', '=', emailHash)
  try {
    await mailer.send(codeMail(request, code))
  } catch (cause) {
    await codes.set({ failed: true }).where('id', '=', id).execute()
    const message = "The code couldn't be sent. Check the address, or try again soon."
    throw Object.assign(new Refusal('undelivered', 'mail_failed', message), { cause })
  }
  await codes.set({ codeHash: null }).where('id', '<', id).execute()
}

export const forgetCodes = (db: Db, email: string) =>
  db.deleteFrom('signInCodes').where('emailHash', '=', sha256(email)).execute()

/** Uses up a right code, or one try of each code that still works. */
export const redeemCode = async (db: Db, request: CodeRequest & { code: string }, now: Date) => {
  const codeHash = await hashFor(request, request.code)
  const tried = await db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('emailHash', '=', sha256(request.email))
    .where('tries', '<', MAX_TRIES)
    .where('sentAt', '>', new Date(now.getTime() - CODE_LIFETIME_MIN * MINUTE_MS))
    .returning(['id', 'codeHash'])
    .execute()
  const match = tried.find((code) => code.codeHash?.equals(codeHash))
  const redeemed =
    match &&
    (await db
      .deleteFrom('signInCodes')
      .where('id', '=', match.id)
      .returning('id')
      .executeTakeFirst())
  if (!redeemed) {
    const message = 'That code is wrong or no longer works. Check it, or ask for a new one.'
    throw new Refusal('invalid', 'wrong_code', message)
  }
  await forgetCodes(db, request.email)
}

export const deleteExpiredCodes = (db: Db, now: Date) =>
  db
    .deleteFrom('signInCodes')
    .where('sentAt', '<=', new Date(now.getTime() - DAY_MS))
    .execute()
