import { existsSync } from 'node:fs'
import { join } from 'node:path'

import { expect, test } from 'vitest'

import { expo, ROOT } from '../release/expo'

test("the development build takes the app's config, and a server on plain HTTP", async () => {
  const project = join(ROOT, 'dev/phone')
  const { stdout } = await expo(project, ['config', '--json'], {
    EXPO_PUBLIC_API_URL: 'http://127.0.0.1:3000',
  })
  const config = JSON.parse(stdout)

  expect(config).toMatchObject({ experiments: { reactCompiler: true }, scheme: 'halfpast' })
  expect(config.ios.entitlements).toBeUndefined()
  expect(existsSync(join(project, config.icon))).toBe(true)
})
