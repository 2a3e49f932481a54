import '@/global.css'
import '@/lib/i18n'

import { PortalHost } from '@rn-primitives/portal'
import { Stack } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import * as SystemUI from 'expo-system-ui'
import { useEffect, type ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { ToastHost } from '@/components/ui/toast'
import { EngineProvider } from '@/lib/engine'
import { useColors } from '@/lib/theme'
import { useAppFonts } from '@/lib/theme/use-app-fonts'

// Settings load as their module is imported, so only the fonts are left to wait for.
void SplashScreen.preventAutoHideAsync()

export default function RootLayout(): ReactElement {
  const ready = useAppFonts()
  const { paper } = useColors()

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(paper)
  }, [paper])

  useEffect(() => {
    if (ready) SplashScreen.hide()
  }, [ready])

  return (
    <EngineProvider>
      {ready && (
        <GestureHandlerRootView>
          <StatusBar style="auto" />
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: paper } }} />
          <PortalHost />
          <ToastHost />
        </GestureHandlerRootView>
      )}
    </EngineProvider>
  )
}
