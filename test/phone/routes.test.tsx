import { fork } from 'node:child_process'
import { once } from 'node:events'
import { dirname, join } from 'node:path'
import { runInThisContext } from 'node:vm'

import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

const PATIENT = { timeout: 30_000 }

let server
let ReleaseApp

beforeAll(async () => {
  server = fork('test/phone/serve.ts', {
    env: { ...process.env, TSX_TSCONFIG_PATH: 'test/tsconfig.json' },
    execArgv: ['--import', 'tsx'],
  })
  const [{ nowMs, token, url }] = await once(server, 'message', {
    signal: AbortSignal.timeout(60_000),
  })
  jest.doMock('expo-secure-store', () => ({ getItemAsync: async () => token }))
  const [realNow, shift] = [Date.now, nowMs - Date.now()]
  Date.now = () => realNow() + shift
  process.env.EXPO_PUBLIC_API_URL = url
  // A phone's fetch and sockets are native code, so Node's stand in for them.
  Object.assign(
    globalThis,
    runInThisContext('({ AbortController, AbortSignal, fetch, Headers, Request, Response })'),
    { WebSocket: require(join(dirname(require.resolve('ws/package.json')), 'index.js')) },
  )
  ReleaseApp = require('@/ReleaseApp').ReleaseApp
})

afterAll(async () => {
  server.disconnect()
  await once(server, 'exit')
})

// A browser draws text anywhere, but a phone only inside a Text.
const bareText = (node) =>
  node.children.flatMap((child) => {
    if (typeof child !== 'string') return bareText(child)
    return node.type === 'Text' ? [] : [child]
  })

const see = async (text) => {
  await screen.findAllByText(text, undefined, PATIENT)
  expect(bareText(screen.UNSAFE_root)).toEqual([])
}
const tap = async (name) => {
  const [button] = await screen.findAllByRole('button', { name }, PATIENT)
  await act(async () => fireEvent.press(button))
}
const go = (path) => act(async () => router.navigate(path))

test('the release root renders every route', async () => {
  render(<ReleaseApp />)
  await see('Where to?')
  await go('/stop/6665')
  await see('Set alert')
  await tap(/leaves \d\d:\d\d/)
  await see(/Arrives at|cancelled/i)

  await go('/alert?stopId=6665')
  await see(/Gawler/)
  await go('/trains')
  await see('All lines')
  await go('/line/gawler')
  await see('Salisbury')
  await go('/stations')
  await see('Your stations')
  await go('/saved')
  await see('Save a trip from any itinerary.')
  await go('/settings')
  await see('Data credits')
  await go('/assistant')
  await see('Assistant')
  await go('/groups?routeId=GAWC')
  await tap(/Create group for route/)
  await screen.findByLabelText('Your update', undefined, PATIENT)
  await tap('Group options')
  await tap('Members and rules')
  await see('Group rules')
  await go('/nowhere')
  await see('That link leads nowhere')

  await go('/plan')
  await tap(/Where to/)
  fireEvent.changeText(await screen.findByLabelText('Search places'), 'Elizabeth City Centre')
  await tap(/Elizabeth City Centre/)
  await tap(/Leave \d\d:\d\d, arrive/)
  await tap('Start guidance')
  await see(/to go$/)
})
