import { router } from 'expo-router'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'
import { setPractice, useEngineStatus, useNotches } from '@/lib/engine'
import { helpHref } from '@/lib/help/topics'
import { useFormat } from '@/lib/i18n'
import { useSettings } from '@/lib/settings'
import { PRACTICE_HOWL_POINT_DB } from '@/modules/audio-engine'

import { practiceStep, PROVEN_GAIN_DB, RINGING_GAIN_DB } from './practice-step'

export function PracticeBanner(): ReactElement {
  const { t } = useTranslation('devices')
  const format = useFormat()
  const notched = useNotches((notches) => notches.length > 0)
  const gainDb = useSettings((settings) => settings.lastState.masterGainDb)
  const step = useEngineStatus((status) => practiceStep(status, { gainDb, notched }))
  return (
    <Banner
      testID="practice-banner"
      tone="info"
      icon={FlaskConical}
      title={t('practice.title')}
      description={t(`practice.step.${step}`, {
        ringDb: format.db(RINGING_GAIN_DB),
        provenDb: format.db(PROVEN_GAIN_DB),
        pastDb: format.db(gainDb - PRACTICE_HOWL_POINT_DB),
      })}
      actions={[{ label: t('practice.leave'), onPress: () => setPractice(false) }]}
      onHelp={() => router.push(helpHref('practice'))}
    />
  )
}
