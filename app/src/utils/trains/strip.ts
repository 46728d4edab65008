/** Sizes in points. */
export const STRIP_MARKER = 28
const END_INSET = 7
/** Of the caption's type, with a little to spare between names. */
const LETTER_WIDTH = 6.5

/** A name may take two lines, but no word may be broken. */
const lettersAcross = (name: string) =>
  Math.max(name.length * 0.6, ...name.split(' ').map((word) => word.length)) + 1

/**
 * Spreads some stations across `width`, each with room by the length of its name. Where the names
 * don't all fit, only the ends keep theirs.
 */
export const layOutStrip = (names: string[], width: number, textScale: number) => {
  const last = names.length - 1
  const letters = names.reduce((sum, name) => sum + lettersAcross(name), 0)
  const fits = letters * LETTER_WIDTH * textScale <= width
  let left = 0

  return names.map((name, index) => {
    const isEnd = index === 0 || index === last
    const evenX = END_INSET + ((width - 2 * END_INSET) * index) / last
    if (!fits) return { name, nameWidth: isEnd ? width / 2 : 0, x: evenX }
    const nameWidth = (width * lettersAcross(name)) / letters
    left += nameWidth
    return { name, nameWidth, x: isEnd ? evenX : left - nameWidth / 2 }
  })
}

/** Where a train lies that is `at` stations from the first. */
export const xAlong = (stations: { x: number }[], at: number) => {
  const from = stations[Math.floor(at)]?.x ?? 0
  const to = stations[Math.ceil(at)]?.x ?? from
  return from + (to - from) * (at % 1)
}
