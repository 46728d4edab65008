import { memoize } from '@halfpast/contract/memoize'
import { argbFromHex, Hct, hexFromArgb } from '@material/material-color-utilities'

interface RouteTones {
  /** A badge or bar. `onFill` is readable on it. */
  fill: string
  onFill: string
  /** A line or icon drawn on the page or on `tint`. */
  stroke: string
  /** A card's ground. The text tokens are readable on it. */
  tint: string
}

/** White text needs a tone of 49 or less under it; above 65 the colour would turn to mud. */
const DARK_FILL_TONE = 46
const LIGHT_FILL_FROM_TONE = 65

const workOut = (color: string, dark: boolean): RouteTones => {
  const { chroma, hue, tone } = Hct.fromInt(argbFromHex(color))
  const shade = (mostChroma: number, at: number) =>
    hexFromArgb(Hct.from(hue, Math.min(chroma, mostChroma), at).toInt())
  const light = tone >= LIGHT_FILL_FROM_TONE

  return {
    fill: shade(
      chroma,
      light ? Math.min(tone, 82) : Math.max(Math.min(tone, DARK_FILL_TONE), dark ? 42 : 25),
    ),
    onFill: light ? '#18181b' : '#ffffff',
    stroke: shade(chroma, dark ? 70 : Math.min(tone, 55)),
    tint: shade(dark ? 14 : 8, dark ? 16 : 95),
  }
}

const REMEMBERED_COLORS = 512
const lightTones = memoize((color: string) => workOut(color, false), REMEMBERED_COLORS)
const darkTones = memoize((color: string) => workOut(color, true), REMEMBERED_COLORS)

/** Turns a feed colour, whatever its contrast, into a set that is safe to draw with. */
export const routeTones = (color: string, dark: boolean) => (dark ? darkTones : lightTones)(color)
