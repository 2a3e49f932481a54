import { useEffect, useRef } from 'react'

import { setPractice, useDevices, useEngineStatus } from '@/lib/engine'
import { isPractising, updateSettings, useSettings } from '@/lib/settings'
import { audioEngine, type AudioDevice } from '@/modules/audio-engine'

import { builtInSettings, findInterface, settingsFor } from './device-choice'

interface InterfaceSetup {
  /** The USB interface, or whatever else the user has picked in Audio Devices. */
  found: AudioDevice | undefined
  chooseBuiltIn: () => void
}

/** With `adopt`, an interface is put to use as it appears, once, so a later choice stands. */
export function useInterfaceSetup(adopt: boolean): InterfaceSetup {
  const devices = useDevices()
  const unplugged = useEngineStatus((status) => status.session === 'deviceLost')
  const usb = findInterface(devices)
  const picked = useSettings(
    (settings) => settings.inputDeviceId !== null || isPractising(settings)
  )
  const active = devices?.inputs.find(({ id }) => id === devices.activeInputId)

  const adopted = useRef<string>(undefined)
  useEffect(() => {
    if (!adopt || usb?.id === adopted.current) return
    adopted.current = usb?.id
    if (usb && devices) updateSettings(settingsFor(usb, devices))
  }, [adopt, usb, devices])

  function chooseBuiltIn(): void {
    setPractice(false)
    updateSettings(builtInSettings(devices))
    if (unplugged) void audioEngine.useBuiltInDevices()
  }

  return { found: picked && active && active.kind !== 'builtIn' ? active : usb, chooseBuiltIn }
}
