/** `kind: [what a list calls it, what else Australians call it]`, where the kind's own name would not do. */
const SORTS = new Map<string, readonly [string, string?]>(
  Object.entries({
    aerodrome: ['Airport'],
    alcohol: ['Bottle shop', 'bottlo bottleo o bottleshop liquor'],
    cafe: ['Cafe', 'coffee'],
    car: ['Car dealer'],
    car_repair: ['Car repair', 'mechanic'],
    caravan_site: ['Caravan park'],
    charity: ['Op shop', 'opshop charity'],
    chemist: ['Chemist', 'pharmacy'],
    childcare: ['Childcare', 'daycare'],
    cinema: ['Cinema', 'movies flicks'],
    convenience: ['Convenience store', 'deli'],
    doctors: ['Doctor', 'gp doc'],
    doityourself: ['Hardware'],
    fitness_centre: ['Gym', 'fitness centre'],
    fuel: ['Petrol station', 'servo service fuel'],
    hostel: ['Hostel', 'backpackers'],
    jewelry: ['Jeweller'],
    kindergarten: ['Kindergarten', 'kindy kinder preschool'],
    mall: ['Shopping centre', 'shops mall'],
    parking: ['Car park', 'carpark parking'],
    pharmacy: ['Pharmacy', 'chemist'],
    pitch: ['Sports ground', 'pitch'],
    police: ['Police station', 'cop shop'],
    second_hand: ['Second-hand shop', 'op'],
    townhall: ['Town hall', 'council'],
    veterinary: ['Vet', 'veterinary'],
  } as const),
)

const sentenceCase = (kind: string) =>
  kind.charAt(0).toUpperCase() + kind.slice(1).replaceAll('_', ' ')

/** For a kind of venue as OpenStreetMap names it: the `label` that riders see, and the `words` that find it. */
export const sortOfVenue = (kind: string) => {
  const [label, others = ''] = SORTS.get(kind) ?? [sentenceCase(kind)]
  return { label, words: `${label} ${others}` }
}
