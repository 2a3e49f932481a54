import { router } from 'expo-router'
import MicOff from 'lucide-react-native/icons/mic-off'
import type { ReactElement } from 'react'

import { Banner } from '@/components/ui/banner'
import { helpHref } from '@/lib/help/topics'
import { usePermissionAdvice } from '@/lib/permission'
import { isPractising, useSettings } from '@/lib/settings'

/** Shows while the microphone is missing, except in the Practice room, which needs none. */
export function PermissionBanner(): ReactElement | null {
  const advice = usePermissionAdvice()
  const practising = useSettings(isPractising)
  if (!advice || practising) return null

  return (
    <Banner
      tone="danger"
      icon={MicOff}
      title={advice.title}
      description={advice.message}
      actions={[{ label: advice.actionLabel, onPress: advice.act }]}
      onHelp={() => router.push(helpHref('permission'))}
    />
  )
}
