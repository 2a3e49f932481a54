import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/ui/card'
import { RadioList } from '@/components/ui/radio-list'
import { Text } from '@/components/ui/text'
import { useEngineStatus } from '@/lib/engine'
import { useFormat } from '@/lib/i18n'
import { useSettings } from '@/lib/settings'
import { REQUIRED_SAMPLE_RATE } from '@/modules/audio-engine'

import { chooseSampleRate } from './choose-sample-rate'

const RATES = [44100, REQUIRED_SAMPLE_RATE, 96000]

export function SampleRateCard({ convertsRate }: { convertsRate: boolean }): ReactElement {
  const { t } = useTranslation('devices')
  const format = useFormat()
  const saved = useSettings((settings) => settings.sampleRate)
  const wrongRate = useEngineStatus((status) =>
    status.session === 'wrongRate' ? status.sampleRate : null
  )
  const refused = !convertsRate && wrongRate !== null && wrongRate !== saved

  return (
    <Card title={t('rate.title')} description={convertsRate ? t('rate.converted') : undefined}>
      <RadioList
        label={t('rate.title')}
        value={String(saved)}
        options={RATES.map((rate) => ({
          value: String(rate),
          label: format.sampleRate(rate),
          badge: rate === REQUIRED_SAMPLE_RATE ? t('rate.required') : undefined,
        }))}
        onChange={(value) => chooseSampleRate(Number(value))}
      />
      {refused && (
        <Text className="text-warn">
          {t('rate.refused', { rate: format.sampleRate(wrongRate) })}
        </Text>
      )}
    </Card>
  )
}
