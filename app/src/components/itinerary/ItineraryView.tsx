import type { PlanReply } from '@halfpast/contract/plan'
import { useDeferredValue, useState } from 'react'
import { ScrollView, View } from 'react-native'

import { ItineraryHead } from '@/components/itinerary/ItineraryHead'
import { ItineraryMap } from '@/components/itinerary/ItineraryMap'
import { MapLabel } from '@/components/itinerary/MapLabel'
import { Pager } from '@/components/itinerary/Pager'
import { SaveAndAlert } from '@/components/itinerary/SaveAndAlert'
import { Setback } from '@/components/itinerary/Setback'
import { StartGuidance } from '@/components/itinerary/StartGuidance'
import { Steps } from '@/components/itinerary/Steps'
import { PanelScreen } from '@/components/kit/PanelScreen'
import { LiveBanner } from '@/components/transit/LiveBanner'
import { LiveScope } from '@/components/transit/LiveScope'
import { useLiveTimes } from '@/hooks/plan/useLiveTimes'
import type { OpenedOptions } from '@/stores/itinerary'
import { ridesOf } from '@/utils/plan/options'

/** The share of a phone's screen that holds two rides and their walks. */
const TWO_RIDES_SHARE = 0.69

interface Props extends OpenedOptions {
  /** The search that the options came from. */
  plan: { data: PlanReply | undefined; outdated: boolean }
  saved?: { label: string }
}

export const ItineraryView = ({ chosenId, journey, options: opened, plan, saved }: Props) => {
  const { options, query: times } = useLiveTimes(opened)
  const [turnedTo, setTurnedTo] = useState<string>()
  const optionOf = (turned: string | undefined) =>
    options.find(({ id }) => id === turned) ?? options.find(({ id }) => id === chosenId)
  const shown = optionOf(turnedTo)
  // The heading and the steps answer a turn at once, and the map follows in slices.
  const drawn = optionOf(useDeferredValue(turnedTo))
  if (!shown || !drawn) return null

  const shownAt = options.indexOf(shown)
  const turnTo = (index: number) => setTurnedTo(options[index]?.id)
  const untilTimes = { data: plan.data, outdated: plan.outdated || times.error !== null }

  return (
    <LiveScope query={times.data ? times : untilTimes}>
      <PanelScreen
        backdrop={(covered) => (
          <>
            <ItineraryMap
              covered={covered}
              option={drawn}
            />
            <MapLabel
              option={shown}
              title={saved?.label}
            />
          </>
        )}
        footer={
          <View className="flex-row gap-2">
            <SaveAndAlert
              journey={journey}
              option={shown}
              plan={plan.data}
            />
            <StartGuidance
              journey={journey}
              option={shown}
            />
          </View>
        }
        header={
          <ItineraryHead
            count={options.length}
            onTurn={turnTo}
            option={shown}
            shownAt={shownAt}
          />
        }
        middle={options.some((option) => ridesOf(option).length > 1) ? TWO_RIDES_SHARE : undefined}
      >
        <Pager
          onTurn={turnTo}
          pages={options.map((option) => (
            <ScrollView
              key={option.id}
              contentContainerClassName="gap-2 px-4 pt-2"
              tabIndex={0}
              testID="steps"
            >
              {option === drawn && (
                <Setback
                  journey={journey}
                  option={option}
                />
              )}
              <Steps option={option} />
              <LiveBanner />
            </ScrollView>
          ))}
          shownAt={shownAt}
        />
      </PanelScreen>
    </LiveScope>
  )
}
