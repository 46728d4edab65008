import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useThrottledCallback } from 'use-debounce'

import { RideToCatch } from '@/components/guidance/RideToCatch'
import { Button } from '@/components/kit/Button'
import { Icon } from '@/components/kit/Icon'
import { Switch } from '@/components/kit/Switch'
import { Text } from '@/components/kit/Text'
import { Freshness } from '@/components/transit/Freshness'
import { StatusLabel } from '@/components/transit/StatusLabel'
import { SECOND_MS } from '@/constants/time'
import type { Guidance } from '@/hooks/guidance/useGuidance'
import { goBack } from '@/navigation/goBack'
import { setVoice, usePreferences } from '@/stores/preferences'

interface Props {
  guidance: Guidance
  onNewPlan: () => void
}

export const GuidancePanel = ({ guidance, onNewPlan }: Props) => {
  const { catching, cue, live, skip, stage } = guidance
  const { t } = useTranslation('guidance')
  const voice = usePreferences((preferences) => preferences.voice)
  const isUnderWay = stage !== 'arrived' && stage !== 'far'
  // The next stage's button takes this one's place, where a double tap would press it too.
  const moveOn = useThrottledCallback(
    isUnderWay ? skip : { arrived: goBack, far: onNewPlan }[stage],
    SECOND_MS,
    { trailing: false },
  )

  return (
    <>
      {catching && <RideToCatch {...catching} />}
      {isUnderWay && (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text
              size="heading"
              weight="semibold"
            >
              {cue.remaining}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-2">
              {cue.call && <StatusLabel call={cue.call} />}
              {live.outdated && <Freshness />}
            </View>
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
      )}
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          label={t(stage === 'far' ? 'newPlan' : `moveOn.${stage}`)}
          onPress={() => moveOn()}
          variant={isUnderWay ? 'soft' : 'primary'}
        />
        {stage !== 'arrived' && (
          <Button
            icon="x"
            label={t('end')}
            onPress={goBack}
            variant="danger"
          />
        )}
      </View>
    </>
  )
}
