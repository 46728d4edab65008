import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Divider } from '@/components/kit/Divider'
import { Icon } from '@/components/kit/Icon'
import { IconButton } from '@/components/kit/IconButton'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { chooseEnd } from '@/navigation/plan'
import { swapEnds, usePlanForm } from '@/stores/plan'
import type { JourneyEndName } from '@/utils/plan/journey'

const ICONS = { destination: 'map-pin', origin: 'circle-dot' } as const

const EndField = ({ canLocate, end }: { canLocate: boolean; end: JourneyEndName }) => {
  const { t } = useTranslation('plan')
  const choice = usePlanForm((form) => form[end])
  const hereName = canLocate ? t('currentLocation') : undefined
  const place = choice === 'here' ? hereName : choice?.name

  return (
    <Touchable
      aria-label={place && t(`ends.${end}.label`, { place })}
      className="min-h-12 flex-row items-center gap-3 py-1.5"
      onPress={() => chooseEnd(end)}
    >
      <Icon
        name={choice === 'here' && canLocate ? 'locate-fixed' : ICONS[end]}
        size={18}
        tone="accent"
      />
      <Text
        className="flex-1"
        tone={place ? 'ink' : 'faint'}
        weight={place ? 'medium' : 'regular'}
      >
        {place ?? t(`ends.${end}.empty`)}
      </Text>
    </Touchable>
  )
}

export const JourneyEnds = ({ canLocate }: { canLocate: boolean }) => {
  const { t } = useTranslation('plan')
  return (
    <View className="bg-surface flex-row items-center gap-1 rounded-2xl pr-1 pl-4">
      <View className="flex-1">
        <EndField
          canLocate={canLocate}
          end="origin"
        />
        <Divider />
        <EndField
          canLocate={canLocate}
          end="destination"
        />
      </View>
      <IconButton
        icon="arrow-up-down"
        label={t('ends.swap')}
        onPress={swapEnds}
      />
    </View>
  )
}
