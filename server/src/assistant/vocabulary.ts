import { MINOR_WORDS, termsOf } from '@halfpast/contract/words'

const wordsOf = (text: string) => new Set(text.trim().split(/\s+/))

/** The words of which questions are made. Alone, none of them is part of a place's name. */
const QUESTION_WORDS = wordsOf(`
  a an the this that these those it its there theres here some any no not none nor or and but so if
  then than as also too very really just only still even maybe again else about
  i im ive id ill me my mine myself we were weve wed our us you your youre u he she they them his
  her their someone anyone everyone anything something somewhere anywhere
  is isnt are arent am was be been being do does did dont doesnt have has had havent got gotta can
  cant cannot could couldnt would wouldnt should shall will wont must might may
  how hows what whats when whens where wheres which who why
  to from at in on of off by for with without via into towards toward near between around after
  before until till out up down over back across through thru away along past except instead because
  cos coz since while vs versus
  go goes going gonna get gets getting come coming head heading headed travel travelling traveling
  take takes taking catch catching ride riding use using make need needs want wants wanna wanting
  like love prefer preferably preferred rather ideally try trying look looking hoping find show
  tell give help know plan planning compare comparing check leave leaves leaving depart departs
  departing start starts starting arrive arrives arriving arrived reach visit visiting land lands
  landed landing stay staying live living finish finishes finishing meet meeting stuck waiting
  standing currently run runs running hop jump keep avoid avoiding skip hate mind care see drop
  please pls plz thanks thank thx ta cheers mate hi hey hello gday hiya ok okay yeah yes sorry lol
  way ways route routes trip trips journey directions option options service services public
  transport timetable times line origin destination location current position home work
  bus buses busses obahn o-bahn train trains rail tram trams mixed both either
  fast faster fastest quick quicker quickest quickly soon soonest asap urgent urgently hurry best
  better good easy easiest cheap cheapest simplest possible poss express late early earliest latest
  least less fewer fewest minimal minimum min minimise minimize minimising short shorter shortest
  little much many more most hardly barely lots number amount zero one single same whole all fine
  walk walks walking foot transfer transfers transferring change changes changing connection
  connections swap swaps swapping switch switching direct directly straight
  far apart distance long km kms k ks kilometres kilometers metres meters miles
  now right today tonight tomorrow morning afternoon evening night weekend noon midday midnight
  next first last time mins minute minutes hour hours hr hrs oclock pm nearest closest
  another other every each few several multiple such half bit heaps pretty quite kinda fairly
  actually basically honestly exactly roughly approx approximately probably possibly hopefully
  usually normally always never already anyway somehow sometime later earlier sooner pronto though
  whichever whatever whenever whether unless during within outside opposite didnt wasnt hasnt
  shouldnt thats hes shes theyre lets gimme lemme tryna dunno reckon guess think wonder wondering
  navigate guide suggest recommend commute commuting return returning rush rushing bring bringing
  begin begins beginning ending board boarding alight based stranded sitting keen able supposed
  enjoy forget ignore exclude excluding um umm oi yo yep nah excuse kindly thankyou ty btw atm rn
  eta alternative alternatives itinerary speediest efficient vehicle vehicles seat hit
  flight flights plane fly flying walkable due
`)

/** Beside a place's name, one of these makes it the name of another place. */
const NAMING_WORDS = wordsOf(`
  north south east west upper lower old new port mount height hill park garden beach bay valley vale
  creek lake down central square parade plaza village jetty oval reserve club hotel pub cafe shop
  hospital clinic school college university campus library church pool museum airport
  dentist doctor gym office restaurant
`)

export const isNamingWord = (word: string) =>
  /\d/.test(word) || termsOf(word).some((term) => NAMING_WORDS.has(term) || MINOR_WORDS.has(term))

export const isPunctuation = (token: string) => !/[\p{L}\p{N}]/u.test(token)

const isQuestionWord = (token: string) => QUESTION_WORDS.has(token.replaceAll("'", ''))

export const mayBeName = (token: string) => !isPunctuation(token) && !isQuestionWord(token)

const SHORTHAND = {
  from: 'frm fom fron frim fr fomr fmor fmro',
  to: 'ot tp',
  the: 'teh hte th',
  how: 'hw',
  going: 'goin',
  and: '&',
  at: '@',
  bus: 'buss bsu busing bussing',
  tomorrow: 'tmrw tmr tomoz tmoz tomoro tommorow 2moro 2morrow',
  tonight: 'tonite 2nite',
  afternoon: 'arvo',
  before: 'b4',
  without: 'w/o',
}

const OFTEN_MISTYPED = wordsOf(`
  how get far from train trains buses walk walking least fewest fastest quickest transfer transfers
  changes changing connections direct directions distance between tomorrow tonight please take
  heading leaving getting shortest without route
`)

/** The word with two letters swapped, and for a longer word, with one dropped or doubled. */
const slipsOf = (word: string) =>
  Array.from({ length: word.length - 1 }, (_, index) => {
    const [head, letter, tail] = [word.slice(0, index + 1), word[index + 1], word.slice(index + 2)]
    const swapped = `${head}${tail.slice(0, 1)}${letter}${tail.slice(1)}`
    return word.length < 5 ? [swapped] : [swapped, head + tail, `${head}${letter}${letter}${tail}`]
  })
    .flat()
    .filter((slip) => !QUESTION_WORDS.has(slip))

const CORRECTIONS = new Map([
  ...[...OFTEN_MISTYPED].flatMap((word) => slipsOf(word).map((slip) => [slip, word] as const)),
  ...Object.entries(SHORTHAND).flatMap(([word, forms]) =>
    forms.split(' ').map((form) => [form, word] as const),
  ),
])

/** Mends only the words that steer a question. Place search forgives the rest. */
export const corrected = (token: string) =>
  isQuestionWord(token) ? token.replaceAll("'", '') : (CORRECTIONS.get(token) ?? token)
