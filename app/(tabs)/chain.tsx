import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { StageCards } from '@/components/chain/stage-cards'
import { PermissionBanner } from '@/components/permission/permission-banner'
import { SaveAsPresetButton } from '@/components/setups/save-as-preset-button'
import { SetupLabel } from '@/components/setups/setup-label'
import { StorageBanner } from '@/components/storage/storage-banner'
import { Screen } from '@/components/ui/screen'

export default function ChainScreen(): ReactElement {
  const { t } = useTranslation('chain')
  return (
    <Screen title={t('title')} description={t('description')}>
      <PermissionBanner />
      <StorageBanner />
      <SetupLabel />
      <StageCards />
      <SaveAsPresetButton />
    </Screen>
  )
}
