import type { DeparturesReply } from '@halfpast/contract/live'
import { MINUTE_MS } from '@halfpast/contract/time'
import { useTranslation } from 'react-i18next'

import { Skeleton } from '@/components/kit/Skeleton'
import { Text } from '@/components/kit/Text'
import { DepartureList } from '@/components/stop/DepartureList'
import type { LiveQuery } from '@/hooks/useLiveQuery'
import { useNow } from '@/hooks/useNow'
import { stillToLeave } from '@/utils/stop/board'

interface Props {
  board: LiveQuery<DeparturesReply>
  rows: number
}

export const NearbyDepartures = ({ board: { data, error, outdated }, rows }: Props) => {
  const { t } = useTranslation(['stop', 'common'])
  const now = useNow(MINUTE_MS)
  const listed = data?.departures ?? []
  const departures = outdated ? stillToLeave(listed, now) : listed

  if (departures.length > 0)
    return (
      <DepartureList
        brief
        departures={departures.slice(0, rows)}
        outdated={outdated}
      />
    )
  if (!error && (!data || outdated))
    return (
      <Skeleton
        height={52}
        rows={rows}
      />
    )
  return (
    <Text
      className="py-4"
      tone="faint"
    >
      {t(error ? 'common:offline' : 'empty')}
    </Text>
  )
}
