import type { BottomTabBarProps } from 'expo-router/js-tabs'
import { View } from 'react-native'

import { Tab } from '@/components/shell/Tab'
import { TABS } from '@/constants/tabs'

export const TabBar = ({ insets, navigation, state }: BottomTabBarProps) => {
  const choose = (name: string) => navigation.navigate(name)

  return (
    <View
      className="border-line bg-canvas flex-row border-t"
      role="tablist"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map((tab) => (
        <Tab
          key={tab.name}
          active={state.routes[state.index]?.name === tab.name}
          onChoose={choose}
          tab={tab}
        />
      ))}
    </View>
  )
}
