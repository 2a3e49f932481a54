import { router } from 'expo-router'
import Cable from 'lucide-react-native/icons/cable'
import CircleHelp from 'lucide-react-native/icons/circle-help'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LanguageButton } from '@/components/language/language-button'
import { VenueMenu } from '@/components/setups/venue-menu'
import { IconButton } from '@/components/ui/button'

/** The children fill the middle of the row. */
export function TopBar({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation(['main', 'common'])
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <IconButton
        icon={Cable}
        variant="outline"
        label={t('audioDevices')}
        onPress={() => router.push('/devices')}
      />
      <VenueMenu className="gap-1 pl-2.5 pr-2" />
      {children}
      <View className="-ml-1.5 flex-row">
        <LanguageButton />
        <IconButton
          icon={CircleHelp}
          label={t('common:help')}
          onPress={() => router.push('/help')}
        />
      </View>
    </View>
  )
}
