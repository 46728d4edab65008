import { useWindowDimensions } from 'react-native'

import { useTextScale } from '@/hooks/useTextScale'

const ROOMY_WIDTH = 350

/** A small phone or large text, where a row holds fewer words. */
export const useIsCramped = () => useWindowDimensions().width / useTextScale() < ROOMY_WIDTH
