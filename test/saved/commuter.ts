import { randomUUID } from 'node:crypto'

import { planReplySchema } from '@halfpast/contract/plan'
import { onTestFinished, vi } from 'vitest'

import { rideOfLeg } from '@/utils/alerts/ride'
import { comingTrips, needsSearch, tripsToFollow } from '@/utils/saved/comingTrips'
import { bestFirst, listFor, waysOf } from '@/utils/saved/savedPlan'
import { directed, firstRideOf } from '@/utils/saved/savedRoute'
import { timetableTrips } from '@/utils/saved/timetableTrips'
import { clockOf } from '@/utils/timeText'

import { secOf } from '../support/realtime'
import { installStorage } from './phoneStorage'

/** "H20 08:20 > Tram 09:00" */
export const ridesText = ({ legs }) =>
  legs
    .flatMap(({ route, startAt }) => (route ? `${route.name} ${clockOf(startAt)}` : []))
    .join(' > ')

const loadApp = async () => {
  vi.resetModules()
  ;(await import('@/api/client')).connectApi('http://127.0.0.1')
  return {
    ...(await import('@/api/offline/cache')),
    ...(await import('@/api/queryClient')),
    ...(await import('@/api/savedPlan')),
    ...(await import('@/api/schedule')),
    ...(await import('@/reminders/schedules')),
    ...(await import('@/stores/savedRoutes')),
  }
}

/** The code behind a saved route's card, without React, on a simulated phone that calls a stack. */
export const startCommuter = async (stack) => {
  vi.useFakeTimers({ toFake: ['Date'], now: stack.clock.now() })
  const realFetch = fetch
  vi.stubGlobal('fetch', async (request, ...rest) => {
    if (!request.url?.startsWith('http://127.0.0.1/')) return realFetch(request, ...rest)
    if (phone.isOffline) throw new TypeError('Network request failed')
    const { pathname, search } = new URL(request.url)
    phone.requests.push(pathname)
    const body = request.method === 'POST' ? await request.json() : undefined
    const reply = await stack.app.inject({ body, method: request.method, url: pathname + search })
    return new Response(reply.body, { status: reply.statusCode })
  })
  onTestFinished(() => void vi.useRealTimers().unstubAllGlobals())

  const disk = installStorage()
  let app = await loadApp()
  const kept = async (query) => (await app.lastReply(query))?.reply
  const ask = (query) => app.queryClient.prefetchQuery({ ...query, retry: false })

  const phone = {
    disk,
    isOffline: false,
    requests: [],
    waitUntil: async (moment) => {
      vi.setSystemTime(secOf(moment) * 1000)
      await stack.advance(Date.now() - stack.clock.now())
    },
    restart: async () => {
      app = await loadApp()
      await app.dropUnusedReplies()
    },
    /** Saves the most preferred itinerary that passes `isChosen`. */
    save: async (from, to, isChosen = () => true, priority = 'fastest') => {
      const [origin, destination] = [from, to].map((end) => ({ name: '', stopId: null, ...end }))
      const journey = { destination, modeFilter: 'both', origin, priority }
      const plan = planReplySchema.parse(await stack.post('/plan', journey))
      const chosen = bestFirst(listFor(plan, journey)).find(isChosen)
      const firstRide = firstRideOf(chosen)
      const route = app.addRoute({ ...journey, firstRide, id: randomUUID(), label: 'Work' })
      await app.keepNewRoute(route, chosen, plan)
      await app.renewRouteSchedules()
      return route
    },
    /** What the route's card settles on. */
    look: async (route, isReturn = false) => {
      const query = app.savedPlanQuery(directed(route, isReturn))
      const times = () => kept(app.savedTimesQuery(route.id))
      if (needsSearch(await kept(query), await times(), Date.now())) await ask(query)
      await app.renewRouteSchedules()

      const plan = await kept(query)
      const scheduleOf = (leg) =>
        app.queryClient.getQueryData(app.scheduleQuery(rideOfLeg(leg)).queryKey)
      const scheduled = waysOf(plan).flatMap((way) => timetableTrips(way, scheduleOf, Date.now()))
      const followed = tripsToFollow({ plan, scheduled }, await times(), Date.now())
      await ask(app.savedTimesQuery(route.id, followed))
      return { ...comingTrips({ plan, scheduled }, await times(), Date.now()), plan }
    },
  }
  return phone
}
