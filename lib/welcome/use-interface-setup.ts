import { useEffect, useRef } from 'react'

import { useDevices, useEngineStatus } from '@/lib/engine'
import { updateSettings } from '@/lib/settings'
import { audioEngine, type AudioDevice } from '@/modules/audio-engine'

import { builtInSettings, findInterface, settingsFor } from './device-choice'

interface InterfaceSetup {
  found: AudioDevice | undefined
  chooseBuiltIn: () => void
}

/** With `adopt`, an interface is put to use as it appears, once, so a later choice stands. */
export function useInterfaceSetup(adopt: boolean): InterfaceSetup {
  const devices = useDevices()
  const unplugged = useEngineStatus((status) => status.session === 'deviceLost')
  const found = findInterface(devices)

  const adopted = useRef<string>(undefined)
  useEffect(() => {
    if (!adopt || found?.id === adopted.current) return
    adopted.current = found?.id
    if (found && devices) updateSettings(settingsFor(found, devices))
  }, [adopt, found, devices])

  function chooseBuiltIn(): void {
    updateSettings(builtInSettings(devices))
    if (unplugged) void audioEngine.useBuiltInDevices()
  }

  return { found, chooseBuiltIn }
}
