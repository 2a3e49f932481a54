import { create } from 'zustand'

import {
  audioEngine,
  STOPPED_STATUS,
  type AudioEngineEvents,
  type DeviceList,
  type EngineStatus,
} from '@/modules/audio-engine'

export interface EngineStore {
  status: EngineStatus
  devices: DeviceList | null
  /** The name of the unplugged device, until the audio runs again. */
  lostDevice: string | null
  interruption: AudioEngineEvents['interrupted'] | null
  /** Why the last start failed, until the audio runs. */
  startError: string | null
}

export const useEngineStore = create<EngineStore>(() => ({
  status: STOPPED_STATUS,
  devices: null,
  lostDevice: null,
  interruption: null,
  startError: null,
}))

/** Status arrives several times a second: round in the selector, and it renders only on a change. */
export function useEngineStatus<Slice>(selector: (status: EngineStatus) => Slice): Slice {
  return useEngineStore((store) => selector(store.status))
}

export function useDevices(): DeviceList | null {
  return useEngineStore((store) => store.devices)
}

export async function refreshDevices(): Promise<void> {
  useEngineStore.setState({ devices: await audioEngine.listDevices() })
}

export function isFlowing({ session }: EngineStatus): boolean {
  return session === 'running' || session === 'wrongRate'
}

export function acceptStatus(status: EngineStatus): void {
  const recovered = isFlowing(status) && !isFlowing(useEngineStore.getState().status)
  useEngineStore.setState({
    status,
    ...(recovered && { lostDevice: null, interruption: null, startError: null }),
  })
}
