import { expect } from 'vitest'

import { servicesOf } from '@/utils/alerts/services'

/** Each departure on a station's board is in its schedule, at the same time. */
export const expectAgreement = async (server, stationId) => {
  const { departures } = await server.get(`/departures?stopId=${stationId}`)
  expect(departures.some(({ realtime }) => realtime)).toBe(true)

  for (const {
    stopId,
    routeId,
    tripId,
    serviceDate,
    scheduledAt,
    expectedAt,
    headsign,
  } of departures) {
    const schedule = await server.get(`/schedule?stopId=${stopId}&routeId=${routeId}`)
    expect(
      servicesOf(schedule).find(
        (each) => each.tripId === tripId && each.serviceDate === serviceDate,
      ),
    ).toMatchObject({
      headsign,
      leavesAt: Date.parse(expectedAt ?? scheduledAt),
    })
  }
}
