import { Redirect } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { TabBar } from '@/components/navigation/tab-bar'
import { useSettings } from '@/lib/settings'
import { useLayout } from '@/lib/theme'

export default function TabLayout(): ReactElement {
  const onboardingDone = useSettings((settings) => settings.onboardingDone)
  const { landscape } = useLayout()
  const insets = useSafeAreaInsets()
  if (!onboardingDone) return <Redirect href="/welcome" />

  // The tab bar already covers one edge, so the screens must not pad it again.
  const screenInsets = { ...insets, [landscape ? 'left' : 'bottom']: 0 }
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: landscape ? 'left' : 'bottom' }}
      tabBar={({ state, navigation }) => (
        <TabBar state={state} navigation={navigation} rail={landscape} insets={insets} />
      )}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      )}
    />
  )
}
