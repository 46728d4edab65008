import { BOARD_LENGTH, LONGEST_BOARD, type DeparturesReply } from '@halfpast/contract/live'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Heading } from '@/components/kit/Heading'
import { Closure } from '@/components/stop/Closure'
import { Connections } from '@/components/stop/Connections'
import { DepartureList } from '@/components/stop/DepartureList'
import { NoDepartures } from '@/components/stop/NoDepartures'
import { CardAction } from '@/components/trains/CardAction'
import { LiveBanner } from '@/components/transit/LiveBanner'
import { ServiceAlerts } from '@/components/transit/ServiceAlerts'
import { useOutdated } from '@/hooks/useFreshness'
import { byDirection, type BoardChoice } from '@/utils/stop/board'

interface Props {
  board: DeparturesReply
  choice: BoardChoice
  onChange: (choice: BoardChoice) => void
}

export const Board = ({ board, choice, onChange }: Props) => {
  const { t } = useTranslation('stop')
  const outdated = useOutdated()
  const { departures, substitute } = board
  const groups = byDirection(departures)
  const limit = Math.min(departures.length + BOARD_LENGTH, LONGEST_BOARD)
  const hasLater =
    !outdated && departures.length >= (choice.limit ?? 1) && limit > departures.length

  return (
    <>
      <LiveBanner />
      <Closure board={board} />
      <ServiceAlerts alerts={board.alerts} />
      {departures.length === 0 && !substitute && !board.timetableEnded && (
        <NoDepartures
          choice={choice}
          nextAt={board.nextAt}
          onChange={onChange}
        />
      )}
      {departures.length > 0 && (
        <View>
          {groups.map((group) => (
            <View key={group.direction ?? ''}>
              {groups.length > 1 && (
                <View className="py-2.5">
                  <Heading>{group.direction ?? t('buses')}</Heading>
                </View>
              )}
              <DepartureList departures={group.departures} />
            </View>
          ))}
          {hasLater && (
            <CardAction
              label={t('later')}
              onPress={() => onChange({ ...choice, limit })}
            />
          )}
        </View>
      )}
      {substitute && substitute.departures.length > 0 ? (
        <View>
          <View className="pb-2.5">
            <Heading>{t('substitutes')}</Heading>
          </View>
          <DepartureList departures={substitute.departures} />
        </View>
      ) : null}
      <ServiceAlerts folded={board.routeAlerts} />
      <Connections stops={board.connections} />
    </>
  )
}
