import type { RidesQuery, WatchedRide } from '@halfpast/contract/schedule'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AlertForm } from '@/components/alerts/AlertForm'
import { RideChoices } from '@/components/alerts/RideChoices'
import { EmptyState } from '@/components/kit/EmptyState'
import { Header } from '@/components/kit/Header'
import { Loaded } from '@/components/kit/Loaded'
import { Screen } from '@/components/kit/Screen'
import { useRides } from '@/hooks/reminders/useRides'
import { useSavedRoute } from '@/hooks/saved/useSavedRoute'
import { useAlerts } from '@/stores/alerts'
import { useStoresRead } from '@/stores/persisted'

type Params = Partial<RidesQuery> & { id?: string; savedRouteId?: string }

const AlertScreen = () => {
  const { t } = useTranslation('saved')
  const { id, routeId, savedRouteId, stopId, toStopId } = useLocalSearchParams<Params>()
  const isRead = useStoresRead()
  const savedRoute = useSavedRoute(savedRouteId)
  const rides = useRides(stopId ? { stopId, routeId, toStopId } : undefined)
  const [chosen, setChosen] = useState<WatchedRide>()

  // Held on to, so that a deleted alert's form stays while the screen slides away.
  const stored = useAlerts(({ alerts }) => alerts.find((each) => each.id === id))
  const [alert, setAlert] = useState(stored)
  if (stored && !alert) setAlert(stored)
  if (alert) return <AlertForm subject={alert} />

  const onlyRide = rides.data?.length === 1 ? rides.data[0] : undefined
  const ride = stopId ? (chosen ?? onlyRide) : savedRoute?.firstRide
  if (ride)
    return (
      <AlertForm
        onChangeRide={chosen && (() => setChosen(undefined))}
        subject={{ ...ride, savedRouteId: savedRoute?.id ?? null }}
      />
    )

  return (
    <Screen header={<Header title={t('editor.new')} />}>
      {isRead && !stopId ? (
        <EmptyState
          body={t('editor.goneHint')}
          icon="bell-off"
          title={t('editor.gone')}
        />
      ) : (
        <Loaded query={rides}>
          {(choices) => (
            <RideChoices
              onChoose={setChosen}
              rides={choices}
            />
          )}
        </Loaded>
      )}
    </Screen>
  )
}

export default AlertScreen
