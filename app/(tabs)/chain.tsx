import { router } from 'expo-router'
import Save from 'lucide-react-native/icons/save'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { StageCards } from '@/components/chain/stage-cards'
import { PermissionBanner } from '@/components/permission/permission-banner'
import { SetupLabel } from '@/components/setups/setup-label'
import { StorageBanner } from '@/components/storage/storage-banner'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'

export default function ChainScreen(): ReactElement {
  const { t } = useTranslation('chain')
  return (
    <Screen title={t('title')} description={t('description')}>
      <PermissionBanner />
      <StorageBanner />
      <SetupLabel />
      <StageCards />
      <Button
        icon={Save}
        label={t('saveAsPreset')}
        onPress={() => router.navigate('/presets?save=1')}
      />
    </Screen>
  )
}
