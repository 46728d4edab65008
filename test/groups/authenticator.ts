import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto'

import { isoCBOR } from '@simplewebauthn/server/helpers'

const PRESENT_AND_VERIFIED = 0x05
const HAS_CREDENTIAL = 0x40

const base64Url = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url')
const sha256 = (data: string | Buffer) => hash('sha256', data, 'buffer')
const header = (rpId: string, flags: number) =>
  Buffer.concat([sha256(rpId), Buffer.of(flags, 0, 0, 0, 0)])

/** One ES256 passkey in software, answering as a phone would. */
export const newPasskey = () => {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const point = publicKey.export({ format: 'der', type: 'spki' }).subarray(-64)
  const rawId = randomBytes(16)
  const credential = { id: base64Url(rawId), rawId: base64Url(rawId), type: 'public-key' }

  return {
    create: ({ challenge, rp }, origin = `https://${rp.id}`) => {
      const [x, y] = [point.subarray(0, 32), point.subarray(32)].map((half) => new Uint8Array(half))
      const coseKey = isoCBOR.encode(
        new Map().set(1, 2).set(3, -7).set(-1, 1).set(-2, x).set(-3, y),
      )
      const authData = Buffer.concat([
        header(rp.id, PRESENT_AND_VERIFIED | HAS_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.of(0, rawId.length),
        rawId,
        coseKey,
      ])
      const attestation = new Map()
        .set('fmt', 'none')
        .set('attStmt', new Map())
        .set('authData', new Uint8Array(authData))
      const clientData = Buffer.from(JSON.stringify({ type: 'webauthn.create', challenge, origin }))
      const response = {
        clientDataJSON: base64Url(clientData),
        attestationObject: base64Url(isoCBOR.encode(attestation)),
      }
      return { ...credential, response }
    },
    assert: ({ challenge, rpId }, origin = `https://${rpId}`) => {
      const authData = header(rpId, PRESENT_AND_VERIFIED)
      const clientData = Buffer.from(JSON.stringify({ type: 'webauthn.get', challenge, origin }))
      const signature = sign('sha256', Buffer.concat([authData, sha256(clientData)]), privateKey)
      const response = {
        clientDataJSON: base64Url(clientData),
        authenticatorData: base64Url(authData),
        signature: base64Url(signature),
      }
      return { ...credential, response }
    },
  }
}
