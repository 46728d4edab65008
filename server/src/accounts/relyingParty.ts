import { Refusal } from '@halfpast/contract/errors'

import type { Settings } from '../settings'

/** The domain that passkeys belong to, and the pages and apps that may use them. */
export type RelyingParty = { id: string; origins: string[] }

/** Android names an app by its signing certificate. iOS gives the domain's own origin. */
const androidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`

export const relyingPartyOf = (settings: Settings): RelyingParty => {
  if (!settings.publicUrl) {
    throw new Refusal('missing', 'no_passkeys', "Passkeys aren't available. Use an e-mail code.")
  }
  const { hostname, origin } = new URL(settings.publicUrl)
  const apps = [`https://${hostname}`, ...settings.androidCertSha256.map(androidOrigin)]
  return { id: hostname, origins: [origin, ...apps, ...settings.passkeyOrigins] }
}

export const appleAssociation = ({ appleAppId }: Settings) => ({
  webcredentials: { apps: appleAppId ? [appleAppId] : [] },
})

export const androidAssetLinks = ({ androidPackage, androidCertSha256 }: Settings) => {
  if (!androidPackage) return []
  const target = {
    namespace: 'android_app',
    package_name: androidPackage,
    sha256_cert_fingerprints: androidCertSha256.map((fingerprint) => fingerprint.toUpperCase()),
  }
  const relation = ['handle_all_urls', 'get_login_creds'].map(
    (name) => `delegate_permission/common.${name}`,
  )
  return [{ relation, target }]
}
