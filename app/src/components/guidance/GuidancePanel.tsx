import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/kit/Button'
import { Icon } from '@/components/kit/Icon'
import { Switch } from '@/components/kit/Switch'
import { Text } from '@/components/kit/Text'
import { StatusLabel } from '@/components/transit/StatusLabel'
import { goBack } from '@/navigation/goBack'
import { setVoice, usePreferences } from '@/stores/preferences'
import type { Cue } from '@/utils/guidance/cue'

interface Props {
  cue: Cue
  stage: 'walking' | 'waiting' | 'riding' | 'arrived'
  onSkip: () => void
}

export const GuidancePanel = ({ cue, onSkip, stage }: Props) => {
  const { t } = useTranslation('guidance')
  const voice = usePreferences((preferences) => preferences.voice)

  if (stage === 'arrived')
    return (
      <Button
        label={t('done')}
        onPress={goBack}
      />
    )
  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text
            size="heading"
            weight="semibold"
          >
            {cue.remaining}
          </Text>
          {cue.call && <StatusLabel call={cue.call} />}
        </View>
        <Icon
          name={voice ? 'volume-2' : 'volume-x'}
          tone="faint"
        />
        <Switch
          label={t('voice')}
          onChange={setVoice}
          value={voice}
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          label={t(`skip.${stage}`)}
          onPress={onSkip}
          variant="soft"
        />
        <Button
          icon="x"
          label={t('end')}
          onPress={goBack}
          variant="danger"
        />
      </View>
    </>
  )
}
