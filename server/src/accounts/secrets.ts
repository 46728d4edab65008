import { createHash, randomBytes, randomInt, scrypt } from 'node:crypto'
import { promisify } from 'node:util'

import { CODE_LENGTH } from '@halfpast/contract/accounts'

export const sha256 = (text: string) => createHash('sha256').update(text).digest()

export const newToken = () => randomBytes(32).toString('base64url')

export const newCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0')

/** There are only a million codes, so a fast hash would hide nothing. */
export const hashCode = (code: string, salt: Buffer) =>
  promisify<string, Buffer, number, Buffer>(scrypt)(code, salt, 32)
