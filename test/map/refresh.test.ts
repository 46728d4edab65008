import { QueryObserver } from '@tanstack/react-query'
import { afterEach, expect, onTestFinished, test, vi } from 'vitest'

import { connectApi } from '@/api/client'
import { areaVehiclesQuery, cardQuery } from '@/api/map'
import { queryClient } from '@/api/queryClient'

const STAMP = { asOf: '2027-03-02T08:00:00+10:30', liveAvailable: true }
const cardWith = (alert) => ({ ...STAMP, alert, departures: [], onlyReserved: false })

afterEach(() => {
  queryClient.clear()
  vi.unstubAllGlobals()
})

/** The card is asked for both by itself and with the vehicles, as on coming back to the app. */
const askTwice = async () => {
  const waiting = {}
  connectApi('http://127.0.0.1')
  vi.stubGlobal(
    'fetch',
    ({ url }) =>
      new Promise((resolve, fail) => {
        waiting[new URL(url).pathname] = { answer: (body) => resolve(Response.json(body)), fail }
      }),
  )
  const card = new QueryObserver(queryClient, cardQuery('A'))
  onTestFinished(card.subscribe(() => {}))
  const refreshed = queryClient.fetchQuery(areaVehiclesQuery({ level: 0, x: 1, y: 1 }))
  await vi.waitFor(() => expect(Object.keys(waiting)).toHaveLength(2))

  return {
    alone: waiting['/map/departures'],
    answerWithVehicles: async (body) => {
      waiting['/map/vehicles'].answer({ ...STAMP, card: body, vehicles: [] })
      await refreshed
    },
    shown: async () => {
      await new Promise((resolve) => setTimeout(resolve, 20))
      const { data, error, failureCount } = card.getCurrentResult()
      return { alert: data?.alert, hasFailed: error !== null || failureCount > 0 }
    },
  }
}

test('slow vehicles do not take the card back to older times', async () => {
  const { alone, answerWithVehicles, shown } = await askTwice()
  alone.answer(cardWith('newer'))
  await expect.poll(shown).toMatchObject({ alert: 'newer' })
  await answerWithVehicles(cardWith('older'))

  expect(await shown()).toEqual({ alert: 'newer', hasFailed: false })
})

test.each([
  ['fails', (alone) => alone.fail(new TypeError('Network request failed'))],
  ['is answered', (alone) => alone.answer(cardWith('older'))],
])('a card that came with the vehicles stands when its own request then %s', async (_, end) => {
  const { alone, answerWithVehicles, shown } = await askTwice()
  await answerWithVehicles(cardWith('newer'))
  end(alone)

  expect(await shown()).toEqual({ alert: 'newer', hasFailed: false })
})
