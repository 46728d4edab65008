import type { PlanReply } from '@halfpast/contract/plan'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { ItineraryMap } from '@/components/itinerary/ItineraryMap'
import { OptionPage } from '@/components/itinerary/OptionPage'
import { Pager } from '@/components/itinerary/Pager'
import { SaveAndAlert } from '@/components/itinerary/SaveAndAlert'
import { StartGuidance } from '@/components/itinerary/StartGuidance'
import { Header } from '@/components/kit/Header'
import { IconButton } from '@/components/kit/IconButton'
import { Screen } from '@/components/kit/Screen'
import { Freshness } from '@/components/transit/Freshness'
import { LiveScope } from '@/components/transit/LiveScope'
import { useFollowedOptions } from '@/hooks/itinerary/useFollowedOptions'
import type { LiveQuery } from '@/hooks/useLiveQuery'
import { useTextScale } from '@/hooks/useTextScale'
import { replan } from '@/navigation/plan'
import type { OpenedOptions } from '@/stores/itinerary'

interface Props extends OpenedOptions {
  plan: Pick<LiveQuery<PlanReply>, 'data' | 'outdated'>
  saved?: { label: string }
}

/** On a shorter screen three fixed buttons would crowd out the steps, so two scroll with them. */
const ROOMY_HEIGHT = 700

export const ItineraryView = ({ chosenId, journey, options, plan, saved }: Props) => {
  const { t } = useTranslation('plan')
  const [shownAt, setShownAt] = useState(options.findIndex(({ id }) => id === chosenId))
  const [enlarged, setEnlarged] = useState(false)
  const followed = useFollowedOptions(options, shownAt, plan)
  const shown = followed[shownAt]?.option
  const ends = { destination: journey.destination.name, origin: journey.origin.name }
  const from = journey.origin.isHere ? 'itinerary.fromHere' : 'itinerary.from'
  // Decided once, or a keyboard that shrinks the window would lose the label being typed.
  const [hasRoom] = useState(useWindowDimensions().height / useTextScale() >= ROOMY_HEIGHT)
  if (!shown) return null

  const saveAndAlert = (
    <SaveAndAlert
      journey={journey}
      option={shown}
      plan={plan.data}
    />
  )

  return (
    <Screen
      footer={
        <>
          {hasRoom && saveAndAlert}
          <StartGuidance
            option={shown}
            to={journey.destination}
          />
        </>
      }
      header={
        <Header
          subtitle={t(saved ? 'itinerary.between' : from, ends)}
          title={saved?.label ?? ends.destination}
          trailing={
            <IconButton
              className="-mr-2.5"
              icon={enlarged ? 'list' : 'map'}
              label={t(enlarged ? 'itinerary.smallerMap' : 'itinerary.biggerMap')}
              onPress={() => setEnlarged(!enlarged)}
            />
          }
        />
      }
      scroll={false}
    >
      <ItineraryMap
        enlarged={enlarged}
        option={shown}
      />
      <Pager
        onShow={setShownAt}
        pages={followed.map(({ option, outdated, problem }) => (
          <LiveScope
            key={option.id}
            query={{ data: plan.data, outdated }}
          >
            <OptionPage
              onReplan={() => replan(journey)}
              option={option}
              problem={problem}
            >
              {!hasRoom && option === shown && saveAndAlert}
            </OptionPage>
          </LiveScope>
        ))}
        shownAt={shownAt}
        status={
          <LiveScope query={plan}>
            <Freshness />
          </LiveScope>
        }
      />
    </Screen>
  )
}
