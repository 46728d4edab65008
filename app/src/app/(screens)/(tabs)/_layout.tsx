import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs'

import { TabBar } from '@/components/shell/TabBar'
import { TABS } from '@/constants/tabs'

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />

const MainTabs = () => (
  <Tabs
    screenOptions={{ headerShown: false }}
    tabBar={renderTabBar}
  >
    {TABS.map(({ name }) => (
      <Tabs.Screen
        key={name}
        name={name}
      />
    ))}
  </Tabs>
)

export default MainTabs
