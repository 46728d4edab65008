import { modeFilterSchema, prioritySchema } from '@halfpast/contract/plan'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ChoiceChip } from '@/components/assistant/ChoiceChip'
import { Chip } from '@/components/kit/Chip'
import { useToday } from '@/hooks/plan/useToday'
import { pickPlace } from '@/navigation/placePicker'
import { whenSheet } from '@/navigation/plan'
import type { Reading } from '@/utils/assistant/reading'
import type { JourneyEndName } from '@/utils/plan/journey'
import { whenText } from '@/utils/plan/wording'

export interface ReadingProps {
  reading: Reading
  onCorrect: (change: Partial<Reading>) => void
}

/** What was understood, as chips that correct it. The mode shows only when it was said. */
export const ReadingChips = ({ onCorrect, reading }: ReadingProps) => {
  const { t } = useTranslation(['assistant', 'plan'])
  const today = useToday()
  const [asked] = useState(reading)
  const when = whenText(reading.when, today)

  const endChip = (end: JourneyEndName) => {
    const choice = reading[end]
    const place = choice === 'here' ? t('chips.here') : choice?.name
    return (
      <Chip
        icon={end === 'origin' ? 'locate-fixed' : 'map-pin'}
        label={place ? t(`chips.${end}`, { place }) : t(`plan:ends.${end}.empty`)}
        onPress={() => pickPlace(end, (picked) => onCorrect({ [end]: picked ?? 'here' }))}
      />
    )
  }

  return (
    <View
      aria-label={t('chips.understood')}
      className="flex-row flex-wrap gap-1.5"
      role="group"
    >
      {endChip('origin')}
      {endChip('destination')}
      <ChoiceChip
        icon="sliders-horizontal"
        labelOf={(priority) => t(`plan:priorities.${priority}`)}
        onChange={(priority) => onCorrect({ priority })}
        title={t('plan:priorities.label')}
        value={reading.priority}
        values={prioritySchema.options}
      />
      {asked.modeFilter !== 'both' && (
        <ChoiceChip
          icon="route"
          labelOf={(mode) => t(`modes.${mode}`)}
          onChange={(modeFilter) => onCorrect({ modeFilter })}
          title={t('plan:modes.label')}
          value={reading.modeFilter}
          values={modeFilterSchema.options}
        />
      )}
      <Chip
        icon="clock"
        label={
          reading.marginMin > 0 ? t('chips.withMargin', { minutes: reading.marginMin, when }) : when
        }
        onPress={() =>
          whenSheet.open({
            initial: reading.when,
            onChoose: (chosen) => onCorrect({ marginMin: 0, when: chosen }),
          })
        }
      />
    </View>
  )
}
