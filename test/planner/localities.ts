/** The eight localities that Halfpast is tuned for, each at a spot where people really go. */
export const LOCALITIES = [
  { name: 'City', lat: -34.9285, lon: 138.6 },
  { name: 'Glenelg', lat: -34.9805, lon: 138.5125 },
  { name: 'Norwood', lat: -34.9212, lon: 138.6365 },
  { name: 'Port Adelaide', lat: -34.8448, lon: 138.5045 },
  { name: 'Elizabeth', lat: -34.7185, lon: 138.6695 },
  { name: 'North Adelaide', lat: -34.9055, lon: 138.5953 },
  { name: 'Modbury', lat: -34.8315, lon: 138.6915 },
  { name: 'Airport', lat: -34.9383, lon: 138.5373 },
]

export const LOCALITY_PAIRS = LOCALITIES.flatMap((origin) =>
  LOCALITIES.filter((place) => place !== origin).map((destination) => ({ origin, destination })),
)
