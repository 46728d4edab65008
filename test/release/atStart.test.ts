import { readdirSync, readFileSync } from 'node:fs'

import { expect, test } from 'vitest'

const source = (path) => readFileSync(`app/src/${path}`, 'utf8')

test('every store on the phone is loaded at the start, by the app and by the background check', () => {
  const stores = readdirSync('app/src', { recursive: true, encoding: 'utf8' }).filter(
    (path) =>
      /\.tsx?$/.test(path) && /^export const \w+ = createPersistedStore\(/m.test(source(path)),
  )

  expect(stores).toContain('stores/alerts.ts')
  for (const path of stores)
    expect(source('atStart.ts')).toContain(`import '@/${path.slice(0, -3)}'`)
  for (const path of ['Root.tsx', 'platform/phone/startPhone.ts'])
    expect(source(path)).toContain("import '@/atStart'")
})
