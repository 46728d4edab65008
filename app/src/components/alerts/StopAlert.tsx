import type { RidesQuery } from '@halfpast/contract/schedule'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { NewAlert } from '@/components/alerts/NewAlert'
import { RideChoices } from '@/components/alerts/RideChoices'
import { EmptyState } from '@/components/kit/EmptyState'
import { Header } from '@/components/kit/Header'
import { Loaded } from '@/components/kit/Loaded'
import { Screen } from '@/components/kit/Screen'
import { useRides } from '@/hooks/reminders/useRides'
import type { Ride } from '@/utils/alerts/ride'
import { servicesOnBoard } from '@/utils/alerts/seen'

/** Asks which route, unless a stop has only one. */
export const StopAlert = ({ query }: { query: RidesQuery }) => {
  const { t } = useTranslation('saved')
  const rides = useRides(query)
  const [chosen, setChosen] = useState<Ride>()
  const [onlyRide, secondRide] = rides.data ?? []
  if (!chosen && onlyRide && !secondRide) setChosen(onlyRide)

  if (chosen)
    return (
      <NewAlert
        onChangeRide={secondRide && (() => setChosen(undefined))}
        seen={rides.board && servicesOnBoard(rides.board, chosen)}
        subject={{ ride: chosen }}
      />
    )
  return (
    <Screen header={<Header title={t('editor.new')} />}>
      <Loaded query={rides}>
        {(choices) =>
          choices.length > 0 ? (
            <RideChoices
              onChoose={setChosen}
              rides={choices}
              title={t('editor.chooseService')}
            />
          ) : (
            <EmptyState
              body={t('editor.noRidesHint')}
              icon="calendar-x"
              title={t('editor.noRides')}
            />
          )
        }
      </Loaded>
    </Screen>
  )
}
