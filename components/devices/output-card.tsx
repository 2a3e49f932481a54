import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { RadioList } from '@/components/ui/radio-list'
import { Text } from '@/components/ui/text'
import { useEngineStatus } from '@/lib/engine'
import { updateSettings, useSettings } from '@/lib/settings'
import { audioEngine, type DeviceList } from '@/modules/audio-engine'

import { AUTOMATIC, useDeviceOptions } from './use-device-options'

export function OutputCard({ devices }: { devices: DeviceList }): ReactElement {
  const { t } = useTranslation('devices')
  const { outputs, activeOutputId, canChooseOutput } = devices
  const savedId = useSettings((settings) => (canChooseOutput ? settings.outputDeviceId : null))
  const options = useDeviceOptions(outputs, activeOutputId, savedId)
  const playing = useEngineStatus(({ session }) => session === 'running' || session === 'wrongRate')

  return (
    <Card title={t('output')} description={canChooseOutput ? undefined : t('fixedOutput')}>
      {canChooseOutput ? (
        <RadioList
          label={t('output')}
          value={savedId ?? AUTOMATIC}
          options={options}
          onChange={(value) =>
            updateSettings({ outputDeviceId: value === AUTOMATIC ? null : value })
          }
        />
      ) : (
        options
          .filter(({ value }) => value !== AUTOMATIC)
          .map(({ value, label, description, badge }) => (
            <ListRow key={value} title={label} description={description} value={badge} />
          ))
      )}
      <Button
        variant="outline"
        icon={Volume2}
        label={t('testTone')}
        disabled={!playing}
        onPress={() => audioEngine.playTestTone()}
      />
      <Text variant="muted">{t('testToneHint')}</Text>
    </Card>
  )
}
