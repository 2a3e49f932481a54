import { router } from 'expo-router'
import Cable from 'lucide-react-native/icons/cable'
import CircleHelp from 'lucide-react-native/icons/circle-help'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LanguageButton } from '@/components/language/language-button'
import { QuickSetupChips } from '@/components/setups/quick-setup-chips'
import { VenueMenu } from '@/components/setups/venue-menu'
import { IconButton } from '@/components/ui/button'

/** With `oneRow` the Quick Setups sit between the other buttons, and otherwise below them. */
export function TopBar({ oneRow }: { oneRow: boolean }): ReactElement {
  const { t } = useTranslation(['main', 'common'])
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-1.5">
        <IconButton
          icon={Cable}
          variant="outline"
          label={t('audioDevices')}
          onPress={() => router.push('/devices')}
        />
        <VenueMenu className={oneRow ? 'max-w-[22%]' : 'flex-1'} />
        {oneRow && <QuickSetupChips className="flex-1" />}
        <View className="flex-row">
          <LanguageButton />
          <IconButton
            icon={CircleHelp}
            label={t('common:help')}
            onPress={() => router.push('/help')}
          />
        </View>
      </View>
      {!oneRow && <QuickSetupChips />}
    </View>
  )
}
