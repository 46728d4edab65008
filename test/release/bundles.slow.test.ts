import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { runInNewContext } from 'node:vm'

import { beforeAll, expect, test } from 'vitest'

import { APP, expo, temporaryFolder } from './expo'

const folder = await temporaryFolder()
const read = (path) => readFile(join(folder, path), 'utf8')

beforeAll(async () => {
  await expo(APP, [
    'export',
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
    '--output-dir',
    folder,
  ])
}, 900_000)

test.each(['ios', 'android'])('the %s release holds the app and no stand-in', async (platform) => {
  const { bundle } = JSON.parse(await read('metadata.json')).fileMetadata[platform]
  const { debugId, sources } = JSON.parse(await read(`${bundle}.map`))
  const matching = (pattern) => sources.filter((source) => pattern.test(source))

  expect(matching(/^\/app\/src\/(app|platform)\//)).toEqual(
    expect.arrayContaining([
      '/app/src/app/(screens)/(tabs)/saved.tsx',
      '/app/src/platform/phone/backgroundCheck.ts',
      '/app/src/platform/phone/notifier.ts',
    ]),
  )
  expect(matching(/^\/(dev|test|server|bench)\//)).toEqual([])
  expect(matching(/\.test\.tsx?$/)).toEqual([])
  expect(matching(/node_modules\/(maplibre-gl|react-native-web|expo-dev-client)\//)).toEqual([])
  expect((await read(bundle)).includes(`sentry-dbid-${debugId}`)).toBe(true)
  expect((await read(bundle)).includes('https://halfpast.example.org')).toBe(true)
})

// quick-lru extends Map and has private fields, either of which a transform can break.
test.each(['ios', 'android'])(
  'as compiled for %s, memoize remembers and forgets',
  async (platform) => {
    const code = await read(JSON.parse(await read('metadata.json')).fileMetadata[platform].bundle)
    const [, moduleId] = /maxSize: limit[^]*?^\},(\d+),/m.exec(code)
    const { memoize } = runInNewContext(`${code.replaceAll(/^__r\(.*/gm, '')}\n__r(${moduleId})`)
    const computed = []

    ;[1, 2, 1, 2, 3, 4, 5, 6, 6, 1].forEach(memoize((key) => computed.push(key), 2))
    expect(computed).toEqual([1, 2, 3, 4, 5, 6, 1])
  },
)
