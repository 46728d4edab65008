import { fork } from 'node:child_process'
import { once } from 'node:events'
import { dirname, join } from 'node:path'
import { runInThisContext } from 'node:vm'

import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

export const PATIENT = { timeout: 30_000 }

/** Starts a script's server, and gives the phone its address, time and session. Load the app after this. */
export const connectPhoneTo = async (script) => {
  const child = fork(script, {
    env: { ...process.env, TSX_TSCONFIG_PATH: 'test/tsconfig.json' },
    execArgv: ['--import', 'tsx'],
  })
  const [started] = await once(child, 'message', { signal: AbortSignal.timeout(60_000) })
  const { nowMs, token, url } = started
  jest.doMock('expo-secure-store', () => ({
    canUseBiometricAuthentication: () => true,
    getItemAsync: async (key) => (key === 'halfpast.session' ? token : null),
  }))
  const [realNow, shift] = [Date.now, nowMs - Date.now()]
  Date.now = () => realNow() + shift
  process.env.EXPO_PUBLIC_API_URL = url
  // A phone's fetch and sockets are native code, so Node's stand in for them.
  Object.assign(
    globalThis,
    runInThisContext('({ AbortController, AbortSignal, fetch, Headers, Request, Response })'),
    { WebSocket: require(join(dirname(require.resolve('ws/package.json')), 'index.js')) },
  )

  const stop = async () => {
    child.disconnect()
    await once(child, 'exit')
  }
  return { ...started, child, stop }
}

// A browser draws text anywhere, but a phone only inside a Text.
const bareText = (node, hostAbove) => {
  if (typeof node === 'string') return hostAbove === 'Text' ? [] : [node]
  const host = typeof node.type === 'string' ? node.type : hostAbove
  return node.children.flatMap((child) => bareText(child, host))
}

export const see = async (text) => {
  await screen.findAllByText(text, undefined, PATIENT)
  expect(bareText(screen.UNSAFE_root)).toEqual([])
}
export const tap = async (name) => {
  const [button] = await screen.findAllByRole('button', { name }, PATIENT)
  await act(async () => fireEvent.press(button))
}
export const go = (path) => act(async () => router.navigate(path))
