import { RideSummary } from '@/components/alerts/RideSummary'
import { Heading } from '@/components/kit/Heading'
import { Icon } from '@/components/kit/Icon'
import { Touchable } from '@/components/kit/Touchable'
import { rideText } from '@/utils/alerts/alertText'
import { type Ride, scheduleKey } from '@/utils/alerts/ride'

interface Props<Choice> {
  title: string
  rides: Choice[]
  onChoose: (ride: Choice) => void
}

export const RideChoices = <Choice extends Ride>({ onChoose, rides, title }: Props<Choice>) => {
  if (rides.length === 0) return null
  return (
    <>
      <Heading>{title}</Heading>
      {rides.map((ride) => (
        <Touchable
          key={scheduleKey(ride)}
          aria-label={rideText(ride)}
          className="bg-surface flex-row items-center gap-2 rounded-2xl px-4 py-3"
          onPress={() => onChoose(ride)}
        >
          <RideSummary ride={ride} />
          <Icon
            name="chevron-right"
            size={18}
            tone="faint"
          />
        </Touchable>
      ))}
    </>
  )
}
