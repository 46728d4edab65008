import { metersBetween } from '@halfpast/contract/geo'
import { useTranslation } from 'react-i18next'

import { Says } from '@/components/assistant/Says'
import { Loaded } from '@/components/kit/Loaded'
import { Skeleton } from '@/components/kit/Skeleton'
import { useWalk } from '@/hooks/assistant/useWalk'
import { useDistanceText } from '@/hooks/useDistanceText'
import type { Journey } from '@/utils/plan/journey'
import { walkDistanceText, walkTimeText } from '@/utils/plan/wording'

interface Props {
  journey: Journey
  /** Which the sentence leads with. */
  wording: 'distance' | 'walk'
}

export const DistanceAnswer = ({ journey: { destination, origin }, wording }: Props) => {
  const { t } = useTranslation('assistant')
  const distanceText = useDistanceText()
  return (
    <Loaded
      query={useWalk(origin, destination)}
      skeleton={
        <Skeleton
          height={44}
          rows={1}
        />
      }
    >
      {({ approximate, meters }) => (
        <Says>
          {t(wording, {
            destination: destination.name,
            duration: walkTimeText(meters),
            straight: distanceText(metersBetween(origin, destination)),
            walk: walkDistanceText(meters, approximate, distanceText),
          })}
        </Says>
      )}
    </Loaded>
  )
}
