import { useWindowDimensions } from 'react-native'

export const LARGEST_TEXT_SCALE = 2

/** For a box of fixed size that must grow with the text in it. */
export const useTextScale = () => Math.min(useWindowDimensions().fontScale, LARGEST_TEXT_SCALE)
