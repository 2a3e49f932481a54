import { router } from 'expo-router'
import Pause from 'lucide-react-native/icons/pause'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'
import { startEngine, useEngineStatus, useEngineStore } from '@/lib/engine'
import { helpHref, type HelpTopic } from '@/lib/help/topics'
import { useFormat } from '@/lib/i18n'
import { audioEngine, REQUIRED_SAMPLE_RATE } from '@/modules/audio-engine'

import { chooseSampleRate } from './choose-sample-rate'
import { DeviceLostBanner } from './device-lost-banner'
import { useTrouble } from './trouble'

function helpOn(topic: HelpTopic): () => void {
  return () => router.push(helpHref(topic))
}

export function TroubleBanner(): ReactElement | null {
  const { t } = useTranslation('devices')
  const format = useFormat()
  const trouble = useTrouble()
  const sampleRate = useEngineStatus((status) => status.sampleRate)
  const needsResume = useEngineStore((store) => store.interruption?.needsResume ?? false)
  const startError = useEngineStore((store) => store.startError)
  const resume = { label: t('resume'), onPress: () => void audioEngine.resume() }

  switch (trouble) {
    case null:
      return null
    case 'deviceLost':
      return <DeviceLostBanner />
    case 'interrupted':
      // Resume is always offered: a phone may never announce the end of an interruption.
      return (
        <Banner
          tone="warning"
          icon={Pause}
          title={t('interrupted.title')}
          description={t(needsResume ? 'interrupted.needsResume' : 'interrupted.waiting')}
          actions={[resume]}
          onHelp={helpOn('interrupted')}
        />
      )
    case 'wrongRate':
      return (
        <Banner
          tone="warning"
          title={t('wrongRate.title', { rate: format.sampleRate(sampleRate) })}
          description={t('wrongRate.message')}
          actions={[
            {
              label: t('wrongRate.fix', { rate: format.sampleRate(REQUIRED_SAMPLE_RATE) }),
              onPress: () => chooseSampleRate(REQUIRED_SAMPLE_RATE),
            },
          ]}
          onHelp={helpOn('sampleRate')}
        />
      )
    case 'stopped':
      return (
        <Banner
          tone="warning"
          title={t('stopped.title')}
          actions={[{ label: t('stopped.start'), onPress: startEngine }]}
          onHelp={helpOn('noSound')}
        />
      )
    case 'failed':
      return (
        <Banner
          tone="danger"
          title={t('failed.title')}
          description={startError ?? undefined}
          actions={[{ label: t('failed.retry'), onPress: startEngine }]}
          onHelp={helpOn('noSound')}
        />
      )
    default:
      return (
        <Banner
          tone={trouble === 'stalled' ? 'danger' : 'warning'}
          title={t(`${trouble}.title`)}
          description={t(`${trouble}.message`)}
          actions={needsResume ? [resume] : []}
          onHelp={helpOn('noSound')}
        />
      )
  }
}
