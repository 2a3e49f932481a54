import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { HelpLink } from '@/components/help/help-link'
import { PermissionBanner } from '@/components/permission/permission-banner'
import { IconButton } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { refreshDevices, useDevices, useEngineStore } from '@/lib/engine'

import { InputCard } from './input-card'
import { OutputCard } from './output-card'
import { SampleRateCard } from './sample-rate-card'
import { TroubleBanner } from './trouble-banner'

function refresh(): void {
  refreshDevices().catch((error: Error) => useEngineStore.setState({ startError: error.message }))
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation(['devices', 'main'])
  const devices = useDevices()
  useEffect(refresh, [])

  return (
    <Screen
      back
      title={t('main:audioDevices')}
      actions={
        <>
          <IconButton icon={RefreshCw} label={t('refresh')} onPress={refresh} />
          <HelpLink topic="devices" />
        </>
      }
    >
      <PermissionBanner />
      <TroubleBanner />
      {devices && (
        <>
          <InputCard devices={devices} />
          <OutputCard devices={devices} />
          <SampleRateCard convertsRate={devices.convertsRate} />
        </>
      )}
    </Screen>
  )
}
