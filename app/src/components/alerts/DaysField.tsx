import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Field } from '@/components/alerts/Field'
import { Chip } from '@/components/kit/Chip'
import { Segmented } from '@/components/kit/Segmented'
import { Text } from '@/components/kit/Text'
import { DAY_PRESETS, dayPresetOf, WEEK } from '@/utils/alerts/departureAlert'

interface Props {
  days: number[]
  isWrong: boolean
  onChange: (days: number[]) => void
}

export const DaysField = ({ days, isWrong, onChange }: Props) => {
  const { t } = useTranslation('saved')
  const names = t('days.long', { returnObjects: true })
  const shortNames = t('days.short', { returnObjects: true })
  const toggle = (tapped: number) =>
    onChange(WEEK.filter((day) => days.includes(day) !== (day === tapped)))

  return (
    <Field label={t('editor.days')}>
      <Segmented
        label={t('editor.days')}
        onChange={(chosen) =>
          onChange(DAY_PRESETS.find(({ name }) => name === chosen)?.days ?? days)
        }
        options={DAY_PRESETS.map(({ name }) => ({ value: name, label: t(`days.${name}`) }))}
        value={dayPresetOf(days) ?? 'custom'}
      />
      <View className="flex-row flex-wrap gap-1">
        {WEEK.map((day) => (
          <Chip
            key={day}
            aria-label={names[day]}
            checked={days.includes(day)}
            className="grow px-1 max-[364px]:basis-1/5"
            label={shortNames[day] ?? ''}
            onPress={() => toggle(day)}
          />
        ))}
      </View>
      {isWrong && (
        <Text
          role="alert"
          size="detail"
          tone="bad"
        >
          {t('editor.daysError')}
        </Text>
      )}
    </Field>
  )
}
