import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { PermissionBanner } from '@/components/permission/permission-banner'
import { NewPresetButton } from '@/components/presets/new-preset-button'
import { PresetList } from '@/components/presets/preset-list'
import { StorageBanner } from '@/components/storage/storage-banner'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'

export default function PresetsScreen(): ReactElement {
  const { t } = useTranslation('presets')
  return (
    <Screen title={t('title')} scroll={false}>
      <PresetList
        header={
          <View className="gap-3">
            <Text variant="muted">{t('description')}</Text>
            <PermissionBanner />
            <StorageBanner />
            <NewPresetButton />
          </View>
        }
      />
    </Screen>
  )
}
