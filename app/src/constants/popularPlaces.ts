import type { FoundPlace } from '@halfpast/contract/places'

const place = (name: string, detail: string, lat: number, lon: number): FoundPlace => ({
  detail,
  kind: 'landmark',
  lat,
  lon,
  name,
  stopId: null,
})

/** The heart of each locality that Halfpast is tuned for. */
export const POPULAR_PLACES = [
  place('City centre', 'Rundle Mall', -34.9228, 138.6012),
  place('Adelaide Airport', 'Terminal', -34.9382, 138.5368),
  place('Glenelg', 'Moseley Square', -34.9803, 138.5118),
  place('Norwood', 'The Parade', -34.9211, 138.6355),
  place('North Adelaide', 'O’Connell Street', -34.9068, 138.5961),
  place('Port Adelaide', 'Black Diamond Square', -34.8443, 138.5039),
  place('Modbury', 'Tea Tree Plaza', -34.8313, 138.6925),
  place('Elizabeth', 'Elizabeth City Centre', -34.7187, 138.6685),
]
