import { router } from 'expo-router'
import Unplug from 'lucide-react-native/icons/unplug'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { setMuted, useDevices, useEngineStore } from '@/lib/engine'
import { helpHref } from '@/lib/help/topics'
import { audioEngine } from '@/modules/audio-engine'

/** The gain was set for a PA across the room, and this speaker is beside its microphone. */
function fallBackMuted(): void {
  setMuted(true)
  void audioEngine.useBuiltInDevices()
}

export function DeviceLostBanner(): ReactElement {
  const { t } = useTranslation('devices')
  const [confirming, setConfirming] = useState(false)
  const name = useEngineStore((store) => store.lostDevice) ?? ''
  const devices = useDevices()
  const isBack = [...(devices?.inputs ?? []), ...(devices?.outputs ?? [])].some(
    (device) => device.name === name
  )

  return (
    <>
      <Banner
        testID="device-lost-banner"
        tone={isBack ? 'warning' : 'danger'}
        icon={Unplug}
        title={t(isBack ? 'lost.backTitle' : 'lost.title', { name })}
        description={t(isBack ? 'lost.backMessage' : 'lost.message')}
        actions={[
          isBack
            ? { label: t('resume'), onPress: () => void audioEngine.resume() }
            : { label: t('lost.useBuiltIn'), onPress: () => setConfirming(true) },
        ]}
        onHelp={() => router.push(helpHref('deviceLost'))}
      />
      <ConfirmDialog
        open={confirming}
        title={t('lost.confirmTitle')}
        description={t('lost.confirmMessage')}
        confirmLabel={t('lost.useBuiltIn')}
        onConfirm={fallBackMuted}
        onClose={() => setConfirming(false)}
      />
    </>
  )
}
