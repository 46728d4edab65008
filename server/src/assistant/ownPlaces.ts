import type { End, ParseReply } from '@halfpast/contract/assistant'

import { leadOf } from './leads'

const OWN_PLACE = /\b(?:(?:my|our) )?(?:(home)|work)\b/g

const endOf = (isHome: boolean, before: string, after: string, asked: End): End | null => {
  if (/\bstart\w*$/.test(before)) return 'destination'
  const lead = leadOf(before)
  if (lead === 'from' || lead === 'riderAt' || /\bfinish\w*$/.test(before)) return 'origin'
  if (lead === 'to' || lead === 'maybeTo') return 'destination'
  if (/^ to\b/.test(after)) return /(?:^|,)$/.test(before) ? 'origin' : null
  if (before === '' || before === 'at') return asked
  // One goes home with no "to", but "how do transfers work" is no trip.
  return isHome ? 'destination' : null
}

/** Where "home" or "work" stands for an end of the trip that the sentence does not name. */
export const ownPlacesIn = (
  sentence: string,
  named: Record<End, string>,
  asked: End = 'destination',
) => {
  const own: ParseReply['ownPlaces'] = { origin: null, destination: null }
  for (const { 0: words, 1: home, index } of sentence.matchAll(OWN_PLACE)) {
    const end = endOf(
      Boolean(home),
      sentence.slice(0, index).trim(),
      sentence.slice(index + words.length),
      asked,
    )
    if (end && !named[end]) own[end] ??= home ? 'home' : 'work'
  }
  return own
}
