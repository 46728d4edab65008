import { WHERE_TO } from '@/navigation/plan'
import { usePlacePicker } from '@/stores/placePicker'

/** Opened by a link, the picker asks what the Map's search bar does. */
export const usePlaceQuestion = () => usePlacePicker(({ question }) => question ?? WHERE_TO)
