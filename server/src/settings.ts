import { isIP } from 'node:net'

import { z } from 'zod'

const list = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter((item) => item !== ''),
)

const webUrl = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''))

const proxy = z
  .string()
  .toLowerCase()
  .refine(
    (text) => /^(loopback|linklocal|uniquelocal)$/.test(text) || isIP(text.split('/')[0]!) !== 0,
    'Expected an address, a CIDR range, loopback, linklocal or uniquelocal',
  )

const logLevel = z.enum(['silent', 'error', 'warn', 'info', 'debug'])

const settingsSchema = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    FEED_URL: webUrl.default('https://gtfs.adelaidemetro.com.au/v1'),
    CACHE_DIR: z.string().default('.cache'),
    STREETS_FILE: z.string().optional(),
    PLACES_FILE: z.string().optional(),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(?:ql)?:\/\//, 'Expected a postgres:// address')
      .optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
    PUBLIC_URL: webUrl.optional(),
    CONTACT_EMAIL: z.email().optional(),
    APPLE_APP_ID: z.string().optional(),
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_CERT_SHA256: list.default([]),
    PASSKEY_ORIGINS: list.default([]),
    TRUSTED_PROXIES: list.pipe(z.array(proxy)).default(['loopback', 'uniquelocal']),
    LOG_LEVEL: z.string().toLowerCase().pipe(logLevel).default('info'),
  })
  .transform((env) => ({
    port: env.PORT,
    host: env.HOST,
    feedUrl: env.FEED_URL,
    cacheDir: env.CACHE_DIR,
    streetsFile: env.STREETS_FILE,
    placesFile: env.PLACES_FILE,
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    publicUrl: env.PUBLIC_URL,
    contactEmail: env.CONTACT_EMAIL,
    appleAppId: env.APPLE_APP_ID,
    androidPackage: env.ANDROID_PACKAGE,
    androidCertSha256: env.ANDROID_CERT_SHA256,
    passkeyOrigins: env.PASSKEY_ORIGINS,
    trustedProxies: env.TRUSTED_PROXIES,
    logLevel: env.LOG_LEVEL,
  }))

export type Settings = z.infer<typeof settingsSchema>

/** Checks environment variables, of which an empty one counts as unset. The error names every bad one. */
export const readSettings = (env: Record<string, string | undefined>): Settings => {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined])
  const result = settingsSchema.safeParse(Object.fromEntries(given))
  if (!result.success) throw new Error(`Some settings are wrong:\n${z.prettifyError(result.error)}`)
  return result.data
}
