import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { cn } from 'tailwind-variants'

import { Icon } from '@/components/kit/Icon'
import { IconButton } from '@/components/kit/IconButton'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { useIsCramped } from '@/hooks/plan/useIsCramped'
import { chooseEnd } from '@/navigation/plan'
import { swapEnds, usePlanForm } from '@/stores/plan'
import type { JourneyEndName } from '@/utils/plan/journey'
import { briefStopName } from '@/utils/plan/wording'

/** A name of up to `short` letters is never squeezed by the other. */
const ROOMY = { lines: 2, short: 11, squeezed: 'min-w-28 shrink', words: 'text-base/tight' }
const CRAMPED = { lines: 1, short: 5, squeezed: 'min-w-22 shrink', words: 'text-sm' }

const EndField = ({ canLocate, end }: { canLocate: boolean; end: JourneyEndName }) => {
  const { t } = useTranslation('plan')
  const choice = usePlanForm((form) => form[end])
  const hereName = canLocate ? t('ends.here') : null
  const place = choice === 'here' ? hereName : choice && briefStopName(choice.name)
  const name = place ?? t(`ends.${end}.empty`)
  const { lines, short, squeezed, words } = useIsCramped() ? CRAMPED : ROOMY
  const isDestination = end === 'destination'

  return (
    <Touchable
      aria-label={place ? t(`ends.${end}.label`, { place }) : undefined}
      className={cn(
        'min-h-12 min-w-11 justify-center py-1',
        isDestination ? 'grow pl-1.5' : 'pr-1.5 pl-3.5',
        name.length > short && squeezed,
      )}
      onPress={() => chooseEnd(end)}
    >
      <Text
        className={words}
        maxFontSizeMultiplier={1.3}
        numberOfLines={lines}
        tone={isDestination && place ? 'ink' : 'faint'}
        weight={isDestination && place ? 'semibold' : 'regular'}
      >
        {name}
      </Text>
    </Touchable>
  )
}

export const JourneyEnds = ({ canLocate }: { canLocate: boolean }) => {
  const { t } = useTranslation('plan')
  return (
    <View className="bg-surface flex-1 flex-row items-center rounded-xl">
      <EndField
        canLocate={canLocate}
        end="origin"
      />
      <Icon
        name="arrow-right"
        size={16}
      />
      <EndField
        canLocate={canLocate}
        end="destination"
      />
      <IconButton
        icon="arrow-up-down"
        label={t('ends.swap')}
        onPress={swapEnds}
      />
    </View>
  )
}
