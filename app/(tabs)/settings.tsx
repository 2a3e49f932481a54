import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { GeneralCard } from '@/components/settings/general-card'
import { ResetCard } from '@/components/settings/reset-card'
import { StorageBanner } from '@/components/storage/storage-banner'
import { Screen } from '@/components/ui/screen'

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings')
  return (
    <Screen title={t('title')}>
      <StorageBanner />
      <GeneralCard />
      <ResetCard />
    </Screen>
  )
}
