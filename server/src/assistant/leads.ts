import { anyOf } from './cues'

const endingIn = (words: string) => new RegExp(`${anyOf(words)}$`)

const AT = '(?:at|in|on|near|outside|opposite)'
const RIDER = anyOf(`im, i am, we are, were, landed, landing, land, arrived, staying, live, living,
  based, stuck, stranded, waiting, standing, sitting, currently`)

/** The first pattern that fits decides. */
const LEADS = {
  // Where a flight goes is no end of the trip to the airport.
  flight: endingIn('(?:flight|plane|fly|flying)(?: out)? to'),
  from: endingIn(`from (?:my )?(?:work|home) ${AT},
    (?<!(?:am i|are we) )from, between, apart are, out of, (?:origin|home) is, origin,
    (?:leav|depart|start|begin)\\w*(?: at| in| is)?, (?:get on|board|boarding) at`),
  // "Need to" leads to a verb more often than to a place.
  maybeTo: endingIn(`for, (?:switch|speak|talk|complain) to,
    (?:needs?|wants?|have|has|got|like|love|how|trying|hoping|prefer|ok|keen|able|supposed) to`),
  to: endingIn(`to, into, towards?, reach, visit\\w*, check out, destination(?: is)?, wheres, where is,
    (?:arrive|arriving|be|get off|alight) (?:at|in), ending(?: up)?(?: at| in| is)?,
    (?:far|away|close|kms?|ks|kilomet\\w+|walk) (?:is|are), (?:am i|are we) from,
    (?:get|drop) (?:me|us)(?: off)? ${AT}, (?:to|be at|start) (?:my )?work ${AT},
    (?:get|go|going|head\\w*|me|us) home ${AT}, meet (?:me |us |you )?at`),
  riderAt: endingIn(`${RIDER}(?: \\w+)? (?:${AT}|by)`),
  at: endingIn(AT),
  thing: endingIn('an?, any, some, my, his, her, their, take, taking, bring, bringing'),
  verb: endingIn('i, im, we, you, u, wanna, gonna, gotta, lets'),
  via: endingIn('via, through, avoid\\w*, not'),
}

export type Lead = keyof typeof LEADS | 'none'

/** What the words before a phrase say of it. */
export const leadOf = (before: string): Lead => {
  const words = before.replace(/(?: (?:the|our|nearest|closest))+$/, '')
  const [lead] = Object.entries(LEADS).find(([, pattern]) => pattern.test(words)) ?? ['none']
  return lead as Lead
}
