import type { DiagramReply } from '@halfpast/contract/lineStatus'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/kit/Banner'
import { useNearestStation } from '@/hooks/trains/useNearestStation'
import { openStop } from '@/navigation/transit'

/** Leads to the board of the closed station that the rider most likely wants, which lists its buses. */
export const FindBuses = ({ diagram, ownIds }: { diagram: DiagramReply; ownIds: string[] }) => {
  const { t } = useTranslation('trains')
  const { closedLinks, links, stations } = diagram
  const closed = stations.filter((_, row) => closedLinks.some((link) => links[link]?.includes(row)))
  const nearest = useNearestStation(({ id }) => closed.some((station) => station.id === id))
  const [own] = ownIds.flatMap((ownId) => closed.filter(({ id }) => id === ownId))
  const station = own ?? nearest?.station ?? closed.at(-1)

  return (
    <Banner
      action={
        station && {
          label: t('replacement.from', { station: station.name }),
          onPress: () => openStop(station.id),
        }
      }
      icon="bus-front"
      text={t('replacement.hint')}
    />
  )
}
