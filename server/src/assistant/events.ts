import { anyOf } from './cues'

export const FLIGHT = anyOf('flights?, plane, fly, flying')

/** Things that start at a set time. Each is the purpose of a trip, and is held at some place. */
export const EVENT =
  anyOf(`flight, plane, appointments?, appt, apt, meeting, interview, shift, class,
  lecture, lesson, tute, tutorial, exam, test, training, scan, checkup, check-up, booking, reservation,
  breakfast, brekky, lunch, dinner, party, wedding, funeral, concert, gig, movie, film, session,
  game, match, kick-?off, bounce, footy, football, afl, cricket, soccer, tennis, netball, basketball, fringe`)

const ONLY_AN_EVENT = new RegExp(`^${EVENT}$`)

export const isEvent = (phrase: string) => ONLY_AN_EVENT.test(phrase)
