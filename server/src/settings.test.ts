import { expect, test } from 'vitest'

import { readSettings } from './settings'

test('no setting is needed, and an empty one counts as unset', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toEqual(readSettings({}))
  expect(readSettings({})).toMatchObject({
    port: 3000,
    feedUrl: 'https://gtfs.adelaidemetro.com.au/v1',
  })
})

test('spaces, capitals and a trailing slash change nothing', () => {
  expect(
    readSettings({
      FEED_URL: ' http://127.0.0.1:8000/v1/ ',
      LOG_LEVEL: 'WARN',
      TRUSTED_PROXIES: '10.0.0.1, 10.0.0.2,',
    }),
  ).toMatchObject({
    feedUrl: 'http://127.0.0.1:8000/v1',
    logLevel: 'warn',
    trustedProxies: ['10.0.0.1', '10.0.0.2'],
  })
})

const readWrong = () =>
  readSettings({ PORT: 'eighty', DATABASE_URL: 'mysql://me:secret@db/x', TRUSTED_PROXIES: 'nginx' })

test('every wrong setting is named, and none is quoted', () => {
  expect(readWrong).toThrow(/PORT.*DATABASE_URL.*TRUSTED_PROXIES/s)
  expect(readWrong).not.toThrow(/secret/)
})
