import type { DeparturesReply } from '@halfpast/contract/live'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '@/components/kit/EmptyState'
import { Heading } from '@/components/kit/Heading'
import { Connections } from '@/components/stop/Connections'
import { DepartureList } from '@/components/stop/DepartureList'
import { LiveBanner } from '@/components/transit/LiveBanner'
import { ServiceAlerts } from '@/components/transit/ServiceAlerts'
import { byDirection } from '@/utils/stop/board'

export const Board = ({ board }: { board: DeparturesReply }) => {
  const { t } = useTranslation('stop')

  return (
    <>
      <LiveBanner />
      <ServiceAlerts alerts={board.alerts} />
      {board.departures.length === 0 && !board.timetableEnded && (
        <EmptyState
          icon="moon"
          title={t('empty')}
        />
      )}
      {byDirection(board.departures).map(({ departures, direction }) => (
        <View key={direction ?? ''}>
          {direction !== null && (
            <View className="py-2">
              <Heading>{direction}</Heading>
            </View>
          )}
          <DepartureList departures={departures} />
        </View>
      ))}
      <ServiceAlerts folded={board.routeAlerts} />
      <Connections stops={board.connections} />
    </>
  )
}
