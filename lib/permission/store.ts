import { AppState } from 'react-native'
import { create } from 'zustand'

import type { AudioEngine, PermissionState } from '@/modules/audio-engine/src/types'

interface PermissionStore {
  /** `null` until the first check answers, so that no banner flashes at launch. */
  state: PermissionState | null
  /** The system's prompt is on screen. */
  asking: boolean
  /** Access was there earlier in this run: it was revoked, or a one-time grant ran out. */
  lost: boolean
}

export const usePermissionStore = create<PermissionStore>(() => ({
  state: null,
  asking: false,
  lost: false,
}))

let watched: AudioEngine | null = null
let newestNews = 0

function accept(state: PermissionState): void {
  newestNews += 1
  usePermissionStore.setState((before) => ({
    state,
    lost: state !== 'granted' && (before.lost || before.state === 'granted'),
  }))
}

/** Reads the permission without prompting. A slow answer never overwrites a newer one. */
async function checkPermission(): Promise<void> {
  if (!watched) return
  const ticket = ++newestNews
  const state = await watched.getPermission()
  if (ticket === newestNews) accept(state)
}

/** Shows the system's prompt. A second tap while it is up does nothing. */
export async function requestPermission(): Promise<void> {
  if (!watched || usePermissionStore.getState().asking) return
  usePermissionStore.setState({ asking: true })
  try {
    accept(await watched.requestPermission())
  } finally {
    usePermissionStore.setState({ asking: false })
  }
}

/** Keeps the store true until the returned function is called. It never prompts. */
export function watchPermission(engine: AudioEngine): () => void {
  watched = engine
  const subscriptions = [
    engine.addListener('permission', ({ state }) => accept(state)),
    engine.addListener('devices', () => {
      if (usePermissionStore.getState().state === 'noMicrophone') void checkPermission()
    }),
    AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void checkPermission()
    }),
  ]
  void checkPermission()

  return () => {
    subscriptions.forEach((subscription) => subscription.remove())
    watched = null
    newestNews += 1
    usePermissionStore.setState(usePermissionStore.getInitialState())
  }
}

export function usePermission(): PermissionState | null {
  return usePermissionStore((store) => store.state)
}

export function useMicrophoneMissing(): boolean {
  return usePermissionStore(({ state }) => state !== null && state !== 'granted')
}
