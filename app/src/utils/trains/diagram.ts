import type { DiagramPoint, DiagramReply, DiagramTrain } from '@halfpast/contract/lineStatus'

/** At normal size the names just fit between the rails on this, so text grows only as far as the screen allows. */
const SNUG_SCREEN_WIDTH = 340

/** Sizes in points. Each direction has a rail, `railInset` from its own edge of the diagram. */
export const diagramScale = (fontScale: number, screenWidth: number) => {
  const textScale = Math.max(1, Math.min(fontScale, screenWidth / SNUG_SCREEN_WIDTH))
  return {
    laneWidth: 20,
    narrow: screenWidth < SNUG_SCREEN_WIDTH,
    railInset: 20 + 48 * textScale,
    rowHeight: 48 * textScale,
    textScale,
  }
}
export type DiagramScale = ReturnType<typeof diagramScale>

export const MARKER_SIZE = 28

/** A point's distance from its own side of the diagram, and from the top. */
export const offsetOf = ({ lane, row }: DiagramPoint, scale: DiagramScale) => ({
  x: scale.railInset + lane * scale.laneWidth,
  y: (row + 0.5) * scale.rowHeight,
})

/** One direction's track as an SVG path. A branch follows the main line, and bends off in its last row. */
export const trackPath = (
  { links, stations }: Pick<DiagramReply, 'links' | 'stations'>,
  scale: DiagramScale,
) =>
  links
    .map(([upper, lower]) => {
      const pointOf = (row: number) => offsetOf({ lane: stations[row]?.lane ?? 0, row }, scale)
      const [main, branch] =
        pointOf(upper).x <= pointOf(lower).x
          ? [pointOf(upper), pointOf(lower)]
          : [pointOf(lower), pointOf(upper)]
      const bendY = branch.y - Math.sign(branch.y - main.y) * scale.rowHeight
      const midY = (bendY + branch.y) / 2
      return `M${main.x} ${main.y}V${bendY}C${main.x} ${midY} ${branch.x} ${midY} ${branch.x} ${branch.y}`
    })
    .join('')

const LEAST_GAP_ROWS = 0.65

/** Draws a train that is close behind another a little further back, so that both can be read and tapped. */
export const spaceOut = (trains: DiagramTrain[]) =>
  (['down', 'up'] as const).flatMap((heading) => {
    const forwards = heading === 'down' ? 1 : -1
    const behind = (point: DiagramPoint, leader?: DiagramPoint) =>
      leader && forwards * (leader.row - point.row) < LEAST_GAP_ROWS
        ? { ...point, row: leader.row - forwards * LEAST_GAP_ROWS }
        : point

    const spaced: DiagramTrain[] = []
    for (const train of trains
      .filter((each) => each.heading === heading)
      .sort((a, b) => forwards * (b.at.row - a.at.row))) {
      const leader = spaced.at(-1)
      spaced.push({
        ...train,
        at: behind(train.at, leader?.at),
        soon: behind(train.soon, leader?.soon),
      })
    }
    return spaced
  })
