import { AppState } from 'react-native'
import { shallow } from 'zustand/shallow'

import { usePermission, usePermissionStore } from '@/lib/permission'
import { isPractising, useSettings } from '@/lib/settings'
import { audioEngine, PRACTICE_INPUT_ID } from '@/modules/audio-engine'

import { refreshDevices, useEngineStore } from './store'

interface Wanted {
  running: boolean
  inputId: string | null
  inputChannel: number
  outputId: string | null
  sampleRate: number
}

function wantedNow(): Wanted {
  const settings = useSettings.getState()
  const practising = isPractising(settings)
  return {
    running: practising || usePermissionStore.getState().state === 'granted',
    inputId: practising ? PRACTICE_INPUT_ID : settings.inputDeviceId,
    inputChannel: practising ? 0 : settings.inputChannel,
    outputId: settings.outputDeviceId,
    sampleRate: settings.sampleRate,
  }
}

function reportFailure(error: unknown): void {
  useEngineStore.setState({ startError: error instanceof Error ? error.message : String(error) })
}

/** Does nothing without permission, or while the audio already runs. */
export function startEngine(): void {
  if (wantedNow().running) audioEngine.start().then(refreshDevices).catch(reportFailure)
}

/** Sends only what changed, because a device call reopens the audio and restarts learning. */
async function apply(next: Wanted, before: Partial<Wanted>): Promise<void> {
  if (before.running && !next.running) await audioEngine.stop()
  if (next.sampleRate !== before.sampleRate) await audioEngine.setSampleRate(next.sampleRate)
  if (next.outputId !== before.outputId) await audioEngine.setOutput(next.outputId)
  if (next.inputId !== before.inputId || next.inputChannel !== before.inputChannel) {
    await audioEngine.setInput(next.inputId, next.inputChannel)
  }
}

/** Keeps the engine on the chosen devices, and running whenever it may. */
export function followSession(): () => void {
  let sent: Partial<Wanted> = {}
  let queue = Promise.resolve()
  let following = true

  function reconcile(): void {
    const next = wantedNow()
    const before = sent
    if (shallow(next, before)) return
    sent = next
    queue = queue
      .then(() => apply(next, before))
      // Not awaited: a browser holds a start back until the page is touched.
      .then(() => {
        if (following && next === sent) startEngine()
      })
      .catch(reportFailure)
  }

  const unsubscribe = [useSettings.subscribe(reconcile), usePermissionStore.subscribe(reconcile)]
  // Android's notification can stop the audio while the app is away.
  const foreground = AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && useEngineStore.getState().status.session === 'stopped')
      startEngine()
  })
  reconcile()

  return () => {
    following = false
    unsubscribe.forEach((stop) => stop())
    foreground.remove()
    void audioEngine.stop()
  }
}

/** False while the microphone is missing, when every processing control is disabled. */
export function useCanProcess(): boolean {
  const permission = usePermission()
  return useSettings(isPractising) || permission === 'granted'
}
