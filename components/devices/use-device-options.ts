import { useTranslation } from 'react-i18next'

import type { RadioOption } from '@/components/ui/radio-list'
import { useEngineStatus } from '@/lib/engine'
import { useFormat } from '@/lib/i18n'
import type { AudioDevice } from '@/modules/audio-engine'

/** The option that stands for no saved device. */
export const AUTOMATIC = 'automatic'

/** The rows for one direction. A saved device that is unplugged keeps its row, so the choice shows. */
export function useDeviceOptions(
  devices: AudioDevice[],
  activeId: string | null,
  savedId: string | null
): RadioOption<string>[] {
  const { t } = useTranslation('devices')
  const format = useFormat()
  const streamRate = useEngineStatus((status) => status.sampleRate)

  const listed = devices.map((device): RadioOption<string> => {
    const badge = device.id === activeId ? t('inUse') : undefined
    if (device.kind === 'practice') {
      return {
        value: device.id,
        label: t('practice.name'),
        description: t('practice.description'),
        badge,
      }
    }
    // A device that does not tell its rate is converted to the stream's.
    const rate = format.sampleRate(
      device.id === activeId ? streamRate : device.sampleRate || streamRate
    )
    const description = `${t('channels', { count: device.channelCount })} · ${rate}`
    return { value: device.id, label: device.name, description, badge }
  })
  const missing =
    savedId === null || devices.some(({ id }) => id === savedId)
      ? []
      : [
          {
            value: savedId,
            label: savedId.slice(savedId.indexOf(':') + 1),
            description: t('notConnected'),
          },
        ]

  return [{ value: AUTOMATIC, label: t('automatic') }, ...missing, ...listed]
}
