import { lineKey } from '@halfpast/contract/lines'
import { useLocalSearchParams } from 'expo-router'
import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Header } from '@/components/kit/Header'
import { Loaded } from '@/components/kit/Loaded'
import { Screen } from '@/components/kit/Screen'
import { Skeleton } from '@/components/kit/Skeleton'
import { RouteView } from '@/components/route/RouteView'
import { LiveScope } from '@/components/transit/LiveScope'
import { useRoute } from '@/hooks/route/useRoute'
import { useRouteLive } from '@/hooks/route/useRouteLive'

const RouteScreen = () => {
  const { t } = useTranslation('route')
  const routeId = lineKey(useLocalSearchParams<{ id: string }>().id)
  const [way, setWay] = useState(0)
  const query = useRoute(routeId)
  const live = useRouteLive(routeId, way)
  const hasRoute = useDeferredValue(query.data !== undefined)

  if (!query.data || !hasRoute)
    return (
      <Screen header={<Header title={t('loading')} />}>
        <Loaded query={query}>{() => <Skeleton />}</Loaded>
      </Screen>
    )

  const { directions, route } = query.data
  return (
    <LiveScope query={live}>
      <RouteView
        direction={directions[way] ?? directions[0]}
        live={live}
        onSwap={directions.length > 1 ? () => setWay(1 - way) : undefined}
        route={route}
      />
    </LiveScope>
  )
}

export default RouteScreen
