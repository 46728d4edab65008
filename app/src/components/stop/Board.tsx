import type { DeparturesReply } from '@halfpast/contract/live'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Banner } from '@/components/kit/Banner'
import { EmptyState } from '@/components/kit/EmptyState'
import { Heading } from '@/components/kit/Heading'
import { Connections } from '@/components/stop/Connections'
import { DepartureList } from '@/components/stop/DepartureList'
import { ServiceAlerts } from '@/components/transit/ServiceAlerts'
import { byDirection } from '@/utils/stop/board'

export const Board = ({ board, outdated }: { board: DeparturesReply; outdated: boolean }) => {
  const { t } = useTranslation(['stop', 'common'])

  return (
    <>
      {!board.liveAvailable && !outdated && (
        <Banner
          icon="clock"
          text={t('common:liveUnavailable')}
        />
      )}
      <ServiceAlerts alerts={board.alerts} />
      {board.departures.length === 0 && (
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
          <DepartureList
            departures={departures}
            outdated={outdated}
          />
        </View>
      ))}
      <ServiceAlerts folded={board.routeAlerts} />
      <Connections stops={board.connections} />
    </>
  )
}
