import type { RouteBadge } from '@halfpast/contract/network'

import { LineStripe } from '@/components/trains/LineStripe'
import { RoutePill } from '@/components/transit/RoutePill'

/** Stands before a headsign. A train's is its line's name already, so it gets only the colour. */
export const RouteMark = ({ route }: { route: RouteBadge }) =>
  route.mode === 'train' ? <LineStripe color={route.color} /> : <RoutePill route={route} />
