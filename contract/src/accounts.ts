import { z } from 'zod'

import { characterCount, tidyLine } from './userText'

export const CODE_LENGTH = 6
export const CODE_LIFETIME_MIN = 10
const NAME_MIN = 2
const NAME_MAX = 24

const EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com.'
const NAME_MESSAGE = `Use ${NAME_MIN} to ${NAME_MAX} characters.`

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE))

export const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the e-mail.`)

export const displayNameSchema = z
  .string()
  .max(NAME_MAX * 16, { message: NAME_MESSAGE, abort: true })
  .overwrite(tidyLine)
  .refine((name) => {
    const count = characterCount(name)
    return count >= NAME_MIN && count <= NAME_MAX
  }, NAME_MESSAGE)

export const codeRequestSchema = z.object({ email: emailSchema })
export const verifyRequestSchema = z.object({ email: emailSchema, code: codeSchema })

/** Only ever sent to its owner. `displayName` is null until the first sign-in has asked for one. */
export const userProfileSchema = z.object({
  userId: z.uuid(),
  email: z.string(),
  displayName: z.string().nullable(),
  createdAt: z.iso.datetime(),
  pushToken: z.string().nullable(),
  rulesAccepted: z.boolean(),
  hasPasskey: z.boolean(),
})
export type UserProfile = z.infer<typeof userProfileSchema>

export const profileChangeSchema = z.object({
  displayName: displayNameSchema.optional(),
  acceptRules: z.literal(true).optional(),
  pushToken: z
    .string()
    .regex(/^[!-~]{1,512}$/)
    .nullable()
    .optional(),
})
export type ProfileChange = z.infer<typeof profileChangeSchema>

export const signedInSchema = z.object({ token: z.string(), profile: userProfileSchema })
export type SignedIn = z.infer<typeof signedInSchema>

/** `GET /auth/methods`. An e-mail code is always offered. */
export const signInMethodsSchema = z.object({ passkeys: z.boolean() })

const passkeySchema = z.object({
  id: z.uuid(),
  /** Null for one added by version 1, which kept no dates. */
  createdAt: z.iso.datetime().nullable(),
  lastUsedAt: z.iso.datetime().nullable(),
})
export type Passkey = z.infer<typeof passkeySchema>

/** `GET /me/devices` */
export const devicesSchema = z.object({ otherSessions: z.int(), passkeys: z.array(passkeySchema) })
export type Devices = z.infer<typeof devicesSchema>

export const contactSchema = z.object({ email: z.string().nullable() })

// The WebAuthn JSON forms, cut down to the members that Halfpast uses.
const base64Url = z
  .string()
  .max(16_384)
  .regex(/^[\w-]+={0,2}$/)
const publicKey = z.literal('public-key')
const required = z.literal('required')

export const passkeyCreationOptionsSchema = z.object({
  challenge: base64Url,
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: base64Url, name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: publicKey, alg: z.number() })),
  excludeCredentials: z.array(z.object({ type: publicKey, id: base64Url })),
  authenticatorSelection: z.object({
    residentKey: required,
    requireResidentKey: z.boolean(),
    userVerification: required,
  }),
  timeout: z.number(),
})
export type PasskeyCreationOptions = z.infer<typeof passkeyCreationOptionsSchema>

export const passkeyRequestOptionsSchema = z.object({
  challenge: base64Url,
  rpId: z.string(),
  userVerification: required,
  timeout: z.number(),
})
export type PasskeyRequestOptions = z.infer<typeof passkeyRequestOptionsSchema>

const credentialSchema = z.object({ id: base64Url.max(1400), rawId: base64Url, type: publicKey })

export const passkeyRegistrationSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: base64Url, attestationObject: base64Url }),
})
export type PasskeyRegistration = z.infer<typeof passkeyRegistrationSchema>

export const passkeyAssertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: base64Url,
    authenticatorData: base64Url,
    signature: base64Url,
  }),
})
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>
