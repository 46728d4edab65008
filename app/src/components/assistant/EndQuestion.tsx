import { useTranslation } from 'react-i18next'

import type { ReadingProps } from '@/components/assistant/ReadingChips'
import { Says } from '@/components/assistant/Says'
import { Button } from '@/components/kit/Button'
import { Card } from '@/components/kit/Card'
import { LocationSettings } from '@/components/map/LocationSettings'
import { PlaceRows } from '@/components/place/PlaceRows'
import type { LocationProblem } from '@/hooks/plan/useJourney'
import { pickPlace } from '@/navigation/placePicker'
import type { JourneyEndName } from '@/utils/plan/journey'

interface Props extends ReadingProps {
  end: JourneyEndName
  locationProblem: LocationProblem
}

/** Asks for an end that was unsaid, unknown or ambiguous. */
export const EndQuestion = ({ end, locationProblem, onCorrect, reading }: Props) => {
  const { t } = useTranslation(['assistant', 'plan'])
  const { candidates, isOwn, said } = reading.heard[end]
  const isAmbiguous = candidates.length > 1

  const reason = () => {
    if (reading[end] === 'here' && locationProblem) return t(`plan:problems.${locationProblem}`)
    return said ? t(isOwn ? 'needs.unsaved' : 'needs.unknown', { said }) : ''
  }

  return (
    <>
      <Says>
        {isAmbiguous
          ? t('needs.ambiguous', { said })
          : `${reason()} ${t(`plan:ends.${end}.question`)}`.trim()}
      </Says>
      {isAmbiguous && (
        <Card className="py-1">
          <PlaceRows
            onPick={(place) => onCorrect({ [end]: place })}
            places={candidates}
          />
        </Card>
      )}
      <Button
        icon="search"
        label={isAmbiguous ? t('needs.other') : t(`plan:ends.${end}.choose`)}
        onPress={() => pickPlace(end, (place) => onCorrect({ [end]: place ?? 'here' }))}
        variant="soft"
      />
      {reading[end] === 'here' && <LocationSettings problem={locationProblem} />}
    </>
  )
}
