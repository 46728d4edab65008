import type { RideLeg } from '@halfpast/contract/plan'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { StepRow, type Track } from '@/components/itinerary/StepRow'
import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { spanText } from '@/utils/plan/wording'
import { clockOf } from '@/utils/timeText'

/** "7 stops · 15 min", which unfolds into the stops. The count includes the one to get off at. */
export const StopsBetween = ({ ride, track }: { ride: RideLeg; track: Track }) => {
  const { t } = useTranslation('plan')
  const [open, setOpen] = useState(false)
  const { endAt, startAt, stopsBetween } = ride
  const summary = (
    <Text
      className="shrink"
      size="detail"
      tone="faint"
    >
      {t('itinerary.stops', {
        count: stopsBetween.length + 1,
        duration: spanText(startAt, endAt),
      })}
    </Text>
  )

  return (
    <>
      <StepRow below={track}>
        {stopsBetween.length === 0 ? (
          summary
        ) : (
          <Touchable
            aria-expanded={open}
            className="-my-2.5 flex-row items-center gap-1.5"
            onPress={() => setOpen(!open)}
          >
            {summary}
            <Icon
              name={open ? 'chevron-up' : 'chevron-down'}
              size={16}
              tone="faint"
            />
          </Touchable>
        )}
      </StepRow>
      {open &&
        stopsBetween.map(({ at, name }, index) => (
          <StepRow
            key={index}
            below={track}
            time={
              <Text
                className="tabular-nums"
                size="detail"
                tone="faint"
              >
                {clockOf(at)}
              </Text>
            }
          >
            <Text size="detail">{name}</Text>
          </StepRow>
        ))}
    </>
  )
}
