import { router } from 'expo-router'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'
import { setPractice, useEngineStatus } from '@/lib/engine'
import { helpHref } from '@/lib/help/topics'
import { useSettings } from '@/lib/settings'

import { practiceStep } from './practice-step'

export function PracticeBanner(): ReactElement {
  const { t } = useTranslation('devices')
  const gainDb = useSettings((settings) => settings.lastState.masterGainDb)
  const step = useEngineStatus((status) => practiceStep(status, gainDb))
  return (
    <Banner
      testID="practice-banner"
      tone="info"
      icon={FlaskConical}
      title={t('practice.title')}
      description={t(`practice.step.${step}`)}
      actions={[{ label: t('practice.leave'), onPress: () => setPractice(false) }]}
      onHelp={() => router.push(helpHref('practice'))}
    />
  )
}
