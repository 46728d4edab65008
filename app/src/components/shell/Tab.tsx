import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'

import { Icon } from '@/components/kit/Icon'
import { Text } from '@/components/kit/Text'
import { Touchable } from '@/components/kit/Touchable'
import { MOTION_MS } from '@/constants/motion'
import type { TABS } from '@/constants/tabs'

/** VoiceOver has no tab role, and would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab'

const FADE = { transitionDuration: MOTION_MS, transitionProperty: 'opacity' } as const

interface Props {
  tab: (typeof TABS)[number]
  active: boolean
  onChoose: (name: string) => void
}

export const Tab = ({ active, onChoose, tab: { icon, name } }: Props) => {
  const { t } = useTranslation()
  const tone = active ? 'accent' : 'faint'

  return (
    <Touchable
      aria-selected={active}
      className="flex-1 items-center gap-0.5 pt-2 pb-1.5"
      onPress={() => onChoose(name)}
      role={TAB_ROLE}
    >
      <View className="h-8 w-14 items-center justify-center">
        <Animated.View style={[StyleSheet.absoluteFill, FADE, { opacity: Number(active) }]}>
          <View className="bg-accent-soft flex-1 rounded-full" />
        </Animated.View>
        <Icon
          name={icon}
          tone={tone}
        />
      </View>
      <Text
        maxFontSizeMultiplier={1.3}
        size="caption"
        tone={tone}
        weight={active ? 'semibold' : 'regular'}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  )
}
