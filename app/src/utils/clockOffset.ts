import { SECOND_MS } from '@/constants/time'

/** A phone that is out by less than this is left alone, so that countdowns don't jitter. */
const SLACK_MS = 15 * SECOND_MS
/** A phone's own HTTP cache adds no `Age`, so a reply that may be kept for long tells nothing. */
const MOST_DOUBT_MS = 30 * SECOND_MS

/** A reply's headers, and when by the phone's clock it was asked for and came. */
export interface TimedReply {
  headers: Headers
  sentAt: number
  receivedAt: number
}

/** How far the server's clock is ahead of the phone's. The `known` offset stays while replies bear it out. */
export const offsetAfter = (known: number, { headers, receivedAt, sentAt }: TimedReply) => {
  const dateMs = Date.parse(headers.get('date') ?? '')
  const maxAgeSec = Number(/max-age=(\d+)/.exec(headers.get('cache-control') ?? '')?.[1] ?? 0)
  // Some proxies renew `Date` as well as adding `Age`, so the age only widens what is possible.
  const cachedMs = Math.max(maxAgeSec, Number(headers.get('age')) || 0) * SECOND_MS
  if (Number.isNaN(dateMs) || cachedMs + Math.abs(receivedAt - sentAt) > MOST_DOUBT_MS) return known

  const least = dateMs - receivedAt
  const most = dateMs + cachedMs - sentAt
  return (
    [known, 0].find((offset) => offset >= least - SLACK_MS && offset <= most + SLACK_MS) ?? least
  )
}
