import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleOff from 'lucide-react-native/icons/circle-off'
import VolumeX from 'lucide-react-native/icons/volume-x'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useEffect, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { PermissionBanner } from '@/components/permission/permission-banner'
import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { usePermission, usePermissionAdvice } from '@/lib/permission'

import { Fact } from './fact'
import { StepFrame, type StepProps } from './step-frame'

/** Explains first, and lets the system ask only on a tap. Every answer leads on. */
export function MicrophoneStep({ flow }: StepProps): ReactElement {
  const { t } = useTranslation('welcome')
  const granted = usePermission() === 'granted'
  const advice = usePermissionAdvice()
  const unasked = advice?.problem === 'notAsked' ? advice : null

  const wasMissing = useRef(false)
  useEffect(() => {
    if (advice) wasMissing.current = true
    else if (granted && wasMissing.current) flow.next()
  }, [advice, granted, flow])

  return (
    <StepFrame
      flow={flow}
      primary={
        unasked
          ? { label: unasked.actionLabel, onPress: unasked.act, disabled: unasked.asking }
          : undefined
      }
      secondary={unasked ? { label: t('microphone.skip'), onPress: flow.next } : undefined}
    >
      {granted && <Banner tone="info" icon={CircleCheck} title={t('microphone.granted')} />}
      {!unasked && <PermissionBanner />}
      <Card className="gap-4">
        <Fact icon={CircleOff} {...t('microphone.notRecorded', { returnObjects: true })} />
        <Fact icon={WifiOff} {...t('microphone.notSent', { returnObjects: true })} />
        <Fact icon={VolumeX} {...t('microphone.muted', { returnObjects: true })} />
      </Card>
    </StepFrame>
  )
}
