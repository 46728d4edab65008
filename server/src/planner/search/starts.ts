import type { Bounds } from './bounds'
import { ABOARD, boundAt, DEPART_SEC, LATER, linkFrom, NO_LINK } from './links'
import { NEVER, type Span } from './rules'

/** A way to begin: leave at `departSec`, walk `meters`, and step onto a link, to arrive at `arriveSec` at best. */
export type Start = Span & { meters: number; link: number }

/** Every way to begin within the bounds, latest first. */
export const startsIn = ({ search, links, firstAtStop, fromSec }: Bounds) => {
  const starts: Start[] = []
  for (const { stop, meters, seconds } of search.access) {
    let link = linkFrom(links, firstAtStop[stop]!, fromSec + seconds)
    for (; link !== NO_LINK; link = links[link + LATER]!) {
      const { arriveSec } = boundAt(links, link + ABOARD)
      starts.push({ departSec: links[link + DEPART_SEC]! - seconds, arriveSec, meters, link })
    }
  }
  return starts.sort((a, b) => b.departSec - a.departSec || a.arriveSec - b.arriveSec)
}

/** In order, the starts that arrive before any that leaves later. */
export const fastestAmong = (latestFirst: Start[]) => {
  const fastest: Span[] = []
  for (const { departSec, arriveSec } of latestFirst)
    if (arriveSec < (fastest[0]?.arriveSec ?? NEVER)) fastest.unshift({ departSec, arriveSec })
  return fastest
}
