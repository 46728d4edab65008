import { existsSync } from 'node:fs'
import { join } from 'node:path'

import { expect, test } from 'vitest'

import { lanUrls } from '../../dev/lanUrls'
import { expo, ROOT } from '../release/expo'

test("the development build takes the app's config, and a server on plain HTTP", async () => {
  const project = join(ROOT, 'dev/phone')
  const { stdout } = await expo(project, ['config', '--json'], {
    EXPO_PUBLIC_API_URL: 'http://127.0.0.1:3000',
  })
  const config = JSON.parse(stdout)

  expect(config).toMatchObject({ experiments: { reactCompiler: true }, scheme: 'halfpast' })
  expect(config.ios.entitlements).toBeUndefined()
  expect(config.ios.bundleIdentifier).toBe('au.halfpast.dev')
  expect(existsSync(join(project, config.icon))).toBe(true)
})

test('the dev server names the addresses that a phone can reach', () => {
  const interfaces = {
    en0: [
      { address: 'fe80::1', family: 'IPv6', internal: false },
      { address: '192.0.2.20', family: 'IPv4', internal: false },
    ],
    lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }],
  }

  expect(lanUrls('0.0.0.0', '3000', interfaces)).toEqual(['http://192.0.2.20:3000'])
  expect(lanUrls('192.0.2.20', '3001', interfaces)).toEqual(['http://192.0.2.20:3001'])
  expect(lanUrls(undefined, '3000', interfaces)).toEqual([])
})
