const FULL_WORDS = new Map(
  Object.entries({
    avenue: 'av ave',
    boulevard: 'blvd bvd bvde',
    centre: 'center ctr',
    circuit: 'cct',
    close: 'cl',
    court: 'ct crt',
    crescent: 'cr cres',
    drive: 'dr drv dve',
    esplanade: 'esp',
    garden: 'gdn gdns',
    grove: 'gr gve',
    harbour: 'harbor',
    height: 'hts',
    highway: 'hwy',
    freeway: 'fwy',
    lane: 'ln',
    mount: 'mt',
    north: 'nth',
    parade: 'pde',
    place: 'pl',
    port: 'pt',
    road: 'rd rds',
    south: 'sth',
    square: 'sq',
    station: 'stn',
    // "St" stands for both, and no name differs from another only by which it means.
    street: 'st sts saint',
    terrace: 'tce',
    theatre: 'theater',
    university: 'uni',
    commonwealth: 'cba commbank',
    hungry: 'hj hjs',
    mcdonald: 'macca maccas maccies mcds',
    woolworth: 'woolies woollies',
  }).flatMap(([word, forms]) => forms.split(' ').map((form) => [form, word] as const)),
)

const JOINING_WORDS = new Set(['the', 'of', 'and', 'at', 'in', 'on'])

/** Words that say what sort of place it is. A name is nearly whole without them. */
export const MINOR_WORDS = new Set(
  `street road terrace avenue drive court crescent place lane way highway boulevard circuit close
  railway station tram stop interchange side shopping centre`.split(/\s+/),
)

/** The words of a text as typed, less case, accents and punctuation. */
export const plainWords = (text: string): string[] => {
  const words =
    text
      .normalize('NFKD')
      .toLowerCase()
      .replaceAll(/[\p{M}'’‘`]/gu, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  const telling = words.filter((word) => !JOINING_WORDS.has(word))
  return telling.length > 0 ? telling : words
}

/** The one spelling under which a word is indexed: in full, and singular. */
export const termOf = (word: string): string =>
  FULL_WORDS.get(word) ?? (/^\D{2,}[^s\d]s$/.test(word) ? word.slice(0, -1) : word)

export const termsOf = (text: string): string[] => plainWords(text).map(termOf)
