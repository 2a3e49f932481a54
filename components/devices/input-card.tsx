import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { LevelMeter } from '@/components/main/level-meter'
import { Card } from '@/components/ui/card'
import { RadioList } from '@/components/ui/radio-list'
import { Segmented } from '@/components/ui/segmented'
import { Text } from '@/components/ui/text'
import { setPractice } from '@/lib/engine'
import { isPractising, updateSettings, useSettings } from '@/lib/settings'
import { type DeviceList, PRACTICE_INPUT_ID } from '@/modules/audio-engine'

import { AUTOMATIC, useDeviceOptions } from './use-device-options'

function chooseInput(value: string): void {
  setPractice(value === PRACTICE_INPUT_ID)
  const inputDeviceId = value === AUTOMATIC ? null : value
  if (value === PRACTICE_INPUT_ID || inputDeviceId === useSettings.getState().inputDeviceId) return
  updateSettings({ inputDeviceId, inputChannel: 0 })
}

export function InputCard({ devices }: { devices: DeviceList }): ReactElement {
  const { t } = useTranslation('devices')
  const practising = useSettings(isPractising)
  const savedId = useSettings((settings) => settings.inputDeviceId)
  const channel = useSettings((settings) => settings.inputChannel)
  const options = useDeviceOptions(devices.inputs, devices.activeInputId, savedId)
  const channelCount =
    devices.inputs.find(({ id }) => id === devices.activeInputId)?.channelCount ?? 0

  return (
    <Card title={t('input')}>
      <RadioList
        label={t('input')}
        value={practising ? PRACTICE_INPUT_ID : (savedId ?? AUTOMATIC)}
        options={options}
        onChange={chooseInput}
      />
      {!devices.inputs.some(({ kind }) => kind === 'usb') && (
        <Text variant="muted">{t('noInterface')}</Text>
      )}
      {channelCount > 1 && (
        <Segmented
          label={t('inputChannel')}
          value={String(Math.min(channel, channelCount - 1))}
          options={Array.from({ length: channelCount }, (_, index) => ({
            value: String(index),
            label: String(index + 1),
          }))}
          onChange={(value) => updateSettings({ inputChannel: Number(value) })}
        />
      )}
      <LevelMeter source="input" />
    </Card>
  )
}
