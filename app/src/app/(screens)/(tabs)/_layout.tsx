import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs'
import { Fragment, type ReactNode } from 'react'

import { ScreenFrame } from '@/components/shell/ScreenFrame'
import { TabBar } from '@/components/shell/TabBar'
import { TABS } from '@/constants/tabs'
import { useClearings } from '@/stores/memory'

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />

/** A tab stays mounted, and would go on showing what was typed into it after local data is cleared. */
const Clearable = ({ children }: { children: ReactNode }) => (
  <Fragment key={useClearings()}>{children}</Fragment>
)
const renderTab = ({ children }: { children: ReactNode }) => (
  <ScreenFrame>
    <Clearable>{children}</Clearable>
  </ScreenFrame>
)

const MainTabs = () => (
  <Tabs
    screenLayout={renderTab}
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
