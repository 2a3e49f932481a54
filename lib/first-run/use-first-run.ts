import { useEffect } from 'react'

import { useEngineStatus } from '@/lib/engine'
import { isPractising, updateSettings, useSettings } from '@/lib/settings'

import { FIRST_RUN_FINISHED, FIRST_RUN_STEPS, firstRunStepFor } from './steps'

/** The hint outstays the last fader move by this long, so the screen holds still under a finger. */
const LINGER_MS = 5000

export function finishFirstRun(): void {
  updateSettings({ firstRunStep: FIRST_RUN_FINISHED })
}

function finishOnceGainIsRaised(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  const unsubscribe = useSettings.subscribe(({ lastState }, before) => {
    const changeDb = lastState.masterGainDb - before.lastState.masterGainDb
    if (changeDb === 0 || (changeDb < 0 && !timer)) return
    clearTimeout(timer)
    timer = setTimeout(finishFirstRun, LINGER_MS)
  })
  return () => {
    unsubscribe()
    clearTimeout(timer)
  }
}

/** The position in FIRST_RUN_STEPS to show, or `null` when there is none. */
export function useFirstRunStep(): number | null {
  const stored = useSettings((settings) => settings.firstRunStep)
  const practising = useSettings(isPractising)
  const reached = firstRunStepFor(stored, {
    setupChosen: useSettings((settings) => settings.activePresetId !== null),
    predictOn: useSettings((settings) => settings.lastState.predictOn),
    cancelling: useEngineStatus((status) => status.predictPhase === 'cancelling'),
  })
  // What is done in the Practice room is no progress in the real one.
  const step = practising || reached === FIRST_RUN_FINISHED ? null : reached

  useEffect(() => {
    if (step !== null && step > stored) updateSettings({ firstRunStep: step })
  }, [step, stored])

  useEffect(() => {
    if (step === FIRST_RUN_STEPS.indexOf('gain')) return finishOnceGainIsRaised()
  }, [step])

  return step
}
