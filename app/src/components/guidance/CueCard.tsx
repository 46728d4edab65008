import { View } from 'react-native'

import { Icon, type IconName } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { MODE_ICONS } from '@/constants/modes'
import type { Cue } from '@/utils/guidance/cue'

const SIGNS: Record<Cue['sign'], IconName> = {
  ...MODE_ICONS,
  arrive: 'flag',
  depart: 'navigation',
  far: 'route-off',
  left: 'corner-up-left',
  right: 'corner-up-right',
  sharp_left: 'arrow-down-left',
  sharp_right: 'arrow-down-right',
  slight_left: 'arrow-up-left',
  slight_right: 'arrow-up-right',
  straight: 'arrow-up',
}

export const CueCard = ({ cue }: { cue: Cue }) => (
  <View className="bg-accent flex-row items-center gap-4 rounded-2xl p-4 shadow-md">
    <Icon
      name={SIGNS[cue.sign]}
      size={36}
      tone="canvas"
    />
    <View className="flex-1">
      <Text tone="canvas">{cue.detail}</Text>
      <Text
        aria-live="polite"
        role="heading"
        size="heading"
        tone="canvas"
        weight="semibold"
      >
        {cue.instruction}
      </Text>
      {cue.next ? <Text tone="canvas">{cue.next}</Text> : null}
    </View>
  </View>
)
