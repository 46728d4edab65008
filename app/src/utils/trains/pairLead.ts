import type { BetweenReply, LineBadge } from '@halfpast/contract/trains'
import { t } from 'i18next'

import { pairCall, type Call } from '@/utils/calls/call'

/** The next train that can be ridden. One on the far side of a closure gives way to the buses. */
export const leadOf = (
  { later, substitute, trains }: BetweenReply,
  isListed: (call: Call) => boolean,
) =>
  [...trains, ...(later && !substitute ? [later] : [])].find(
    (ride) => ride.status !== 'cancelled' && isListed(pairCall(ride)),
  )

/** What stands in the countdown's place when there is no such train. */
export const noLeadText = (
  { lines, noService, substitute }: BetweenReply,
  mode: LineBadge['mode'],
) => {
  if (substitute) return t('trains:lead.replaced', { mode })
  if (noService) return t('trains:lead.noService', { mode })
  return t(lines.length === 0 ? 'trains:lead.noDirect' : 'trains:lead.noTimes', { mode })
}
