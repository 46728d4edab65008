import type { RideLeg, WalkLeg } from '@halfpast/contract/plan'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { StepRow } from '@/components/itinerary/StepRow'
import { Icon, type IconName } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Caution } from '@/components/plan/Caution'
import { useDistanceText } from '@/hooks/useDistanceText'
import { minutesBetween, spanText, tightChangeText, walkDistanceText } from '@/utils/plan/wording'
import { durationText } from '@/utils/timeText'

const Note = ({ icon, text }: { icon: IconName; text: string }) => (
  <View className="flex-row items-center gap-2">
    <Icon
      name={icon}
      size={16}
      tone="faint"
    />
    <Text
      className="flex-1"
      size="detail"
    >
      {text}
    </Text>
  </View>
)

interface Props {
  walk?: WalkLeg
  /** The ride that follows, and when the rider is at its stop. */
  next?: RideLeg
  readyAt: string
  /** The end of the whole journey. */
  arriveAt: string
}

/** What a rider does before, between or after rides: walk, wait or stay aboard. */
export const FootStep = ({ arriveAt, next, readyAt, walk }: Props) => {
  const { t } = useTranslation('plan')
  const distanceText = useDistanceText()
  const waitMin = next && !next.stayAboard ? minutesBetween(readyAt, next.startAt) : 0

  return (
    <StepRow below="dotted">
      <View className="gap-1.5 py-1.5">
        {walk && (
          <Note
            icon="footprints"
            text={t(walk.hasStairs ? 'itinerary.walkWithStairs' : 'itinerary.walk', {
              distance: walkDistanceText(walk.meters, walk.approximate, distanceText),
              duration: spanText(walk.startAt, walk.endAt),
            })}
          />
        )}
        {waitMin > 0 && (
          <Note
            icon="clock"
            text={t('itinerary.wait', { duration: durationText(waitMin) })}
          />
        )}
        {next?.stayAboard && (
          <Note
            icon="armchair"
            text={t('itinerary.stayAboard', { route: next.route.name })}
          />
        )}
        {next?.tightChange && <Caution text={tightChangeText(next.tightChange, arriveAt)} />}
      </View>
    </StepRow>
  )
}
