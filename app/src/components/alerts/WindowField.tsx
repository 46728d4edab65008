import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { shallow } from 'zustand/shallow'

import { Field } from '@/components/alerts/Field'
import { Segmented } from '@/components/kit/Segmented'
import { Text } from '@/components/kit/Text'
import { usePlatform } from '@/platform/platform'
import { type AlertTiming, WINDOW_PRESETS } from '@/utils/alerts/departureAlert'

type AlertWindow = Pick<AlertTiming, 'windowStart' | 'windowEnd'>

interface Props {
  value: AlertWindow
  onChange: (value: AlertWindow) => void
}

const PRESETS = ['morning', 'evening'] as const
const ENDS = ['windowStart', 'windowEnd'] as const

export const WindowField = ({ onChange, value }: Props) => {
  const { t } = useTranslation('saved')
  const { TimePicker } = usePlatform()
  const [choice, setChoice] = useState(
    PRESETS.find((name) => shallow(WINDOW_PRESETS[name], value)) ?? ('custom' as const),
  )

  const presets = PRESETS.map((name) => {
    const { windowEnd, windowStart } = WINDOW_PRESETS[name]
    return { value: name, label: t(`editor.${name}`), detail: `${windowStart}–${windowEnd}` }
  })

  return (
    <Field label={t('editor.window')}>
      <Segmented
        label={t('editor.window')}
        onChange={(chosen) => {
          setChoice(chosen)
          if (chosen !== 'custom') onChange(WINDOW_PRESETS[chosen])
        }}
        options={[...presets, { value: 'custom', label: t('editor.custom') }]}
        value={choice}
      />
      {choice === 'custom' && (
        <View className="flex-row flex-wrap gap-3">
          {ENDS.map((end) => (
            <View
              key={end}
              className="grow gap-1.5"
            >
              <Text
                aria-hidden
                size="detail"
                tone="faint"
              >
                {t(`editor.${end}`)}
              </Text>
              <TimePicker
                label={t(`editor.${end}`)}
                onChange={(time) => onChange({ ...value, [end]: time })}
                value={value[end]}
              />
            </View>
          ))}
        </View>
      )}
      {value.windowEnd < value.windowStart && (
        <Text
          size="detail"
          tone="faint"
        >
          {t('editor.overnight')}
        </Text>
      )}
    </Field>
  )
}
