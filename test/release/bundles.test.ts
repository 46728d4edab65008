import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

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
