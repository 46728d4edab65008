import type { LineStatus } from '@halfpast/contract/lineStatus'
import { MINUTE_MS } from '@halfpast/contract/time'
import { View } from 'react-native'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { LineStripe } from '@/components/trains/LineStripe'
import { useOutdated } from '@/hooks/useFreshness'
import { useNow } from '@/hooks/useNow'
import { openLine } from '@/navigation/trains'
import { stateText, stateTone, troubleTexts } from '@/utils/trains/lineText'

export const LineRow = ({ line }: { line: LineStatus }) => {
  const outdated = useOutdated()
  const now = useNow(MINUTE_MS)
  const state = stateText(line, now)
  const troubles = troubleTexts(line, now)

  return (
    <Touchable
      aria-label={[line.name, state, ...troubles].join(', ')}
      className="border-line flex-row items-center gap-3 border-t py-2.5"
      onPress={() => openLine(line.id)}
    >
      <LineStripe color={line.color} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="medium">{line.name}</Text>
          <Text
            size="detail"
            tone={stateTone(line, outdated)}
            weight="medium"
          >
            {state}
          </Text>
        </View>
        {troubles.map((text) => (
          <Text
            key={text}
            size="detail"
            tone="faint"
          >
            {text}
          </Text>
        ))}
      </View>
      <View className="-mr-1 -ml-1.5 self-start pt-0.5">
        <Icon
          name="chevron-right"
          size={18}
          tone="faint"
        />
      </View>
    </Touchable>
  )
}
