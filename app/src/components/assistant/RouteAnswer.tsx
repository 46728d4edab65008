import type { FoundRoute } from '@halfpast/contract/places'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Says } from '@/components/assistant/Says'
import { Card } from '@/components/kit/Card'
import { Loaded } from '@/components/kit/Loaded'
import { RouteRows } from '@/components/place/RouteRows'
import { LineRow } from '@/components/trains/LineRow'
import { Freshness } from '@/components/transit/Freshness'
import { LiveBanner } from '@/components/transit/LiveBanner'
import { LiveScope } from '@/components/transit/LiveScope'
import { useLines } from '@/hooks/trains/useLines'

const LineStates = ({ routes }: { routes: FoundRoute[] }) => {
  const { t } = useTranslation('assistant')
  const query = useLines()
  return (
    <Loaded query={query}>
      {({ lines }) => (
        <LiveScope query={query}>
          <Says>{t('lines', { count: routes.length })}</Says>
          <LiveBanner />
          <View>
            {lines
              .filter(({ id }) => routes.some(({ lineId }) => lineId === id))
              .map((line) => (
                <LineRow
                  key={line.id}
                  line={line}
                />
              ))}
          </View>
          <Freshness />
        </LiveScope>
      )}
    </Loaded>
  )
}

/** The state of the lines asked about, or the way to each route. Only the open answer is kept live. */
export const RouteAnswer = ({ isOpen, routes }: { routes: FoundRoute[]; isOpen: boolean }) => {
  const { t } = useTranslation('assistant')
  if (isOpen && routes.every(({ lineId }) => lineId)) return <LineStates routes={routes} />
  return (
    <>
      <Says>{t('routes', { count: routes.length })}</Says>
      <Card className="py-1">
        <RouteRows routes={routes} />
      </Card>
    </>
  )
}
