import type { Settings } from '@/lib/settings'
import type { AudioDevice, DeviceList } from '@/modules/audio-engine'

type DeviceSettings = Pick<Settings, 'inputDeviceId' | 'inputChannel' | 'outputDeviceId'>

/** The USB interface in use, or else the first one that is plugged in. */
export function findInterface(devices: DeviceList | null): AudioDevice | undefined {
  const interfaces = devices?.inputs.filter(({ kind }) => kind === 'usb') ?? []
  return interfaces.find(({ id }) => id === devices?.activeInputId) ?? interfaces[0]
}

/** Sends the sound in and out through one device. A USB microphone leaves the output alone. */
export function settingsFor(input: AudioDevice, devices: DeviceList): DeviceSettings {
  const sameKind = devices.outputs.filter(({ kind }) => kind === input.kind)
  const output = sameKind.find(({ name }) => name === input.name) ?? sameKind[0]
  return {
    inputDeviceId: input.id,
    inputChannel: 0,
    outputDeviceId: devices.canChooseOutput && output ? output.id : null,
  }
}

/**
 * The built-in devices are named only to get past an interface that is plugged in now. Otherwise
 * the choice stays with the system, so that an interface plugged in later is picked up.
 */
export function builtInSettings(devices: DeviceList | null): DeviceSettings {
  const builtIn = devices?.inputs.find(({ kind }) => kind === 'builtIn')
  if (devices && builtIn && findInterface(devices)) return settingsFor(builtIn, devices)
  return { inputDeviceId: null, inputChannel: 0, outputDeviceId: null }
}
