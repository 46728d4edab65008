import { inRegion, OUTSIDE_REGION_MESSAGE } from '@halfpast/contract/region'
import { useTranslation } from 'react-i18next'

import { DistanceAnswer } from '@/components/assistant/DistanceAnswer'
import { EndQuestion } from '@/components/assistant/EndQuestion'
import type { ReadingProps } from '@/components/assistant/ReadingChips'
import { Says } from '@/components/assistant/Says'
import { TripAnswer } from '@/components/assistant/TripAnswer'
import { Button } from '@/components/kit/Button'
import { Skeleton } from '@/components/kit/Skeleton'
import { Text } from '@/components/kit/Text'
import { useJourney } from '@/hooks/plan/useJourney'
import { openEndOf } from '@/utils/assistant/reading'

export const Answer = ({ onCorrect, reading }: ReadingProps) => {
  const { t } = useTranslation(['assistant', 'plan'])
  const { journey, locationProblem } = useJourney(reading)
  const openEnd = openEndOf(reading, locationProblem === null)

  if (
    [reading.origin, reading.destination].some((end) => end && end !== 'here' && !inRegion(end))
  ) {
    return (
      <>
        <Says>{OUTSIDE_REGION_MESSAGE}</Says>
        <Text tone="faint">{t('plan:problems.outside_regionHint')}</Text>
      </>
    )
  }
  if (openEnd) {
    return (
      <EndQuestion
        end={openEnd}
        locationProblem={locationProblem}
        onCorrect={onCorrect}
        reading={reading}
      />
    )
  }
  if (!journey) return <Skeleton rows={2} />
  if (reading.onFoot) {
    return (
      <>
        <DistanceAnswer
          journey={journey}
          wording="walk"
        />
        <Button
          label={t('otherWays')}
          onPress={() => onCorrect({ onFoot: false })}
          variant="soft"
        />
      </>
    )
  }
  return (
    <>
      {reading.wantsDistance && (
        <DistanceAnswer
          journey={journey}
          wording="distance"
        />
      )}
      <TripAnswer
        journey={journey}
        onAnyMode={() => onCorrect({ modeFilter: 'both' })}
      />
    </>
  )
}
