import { useEffect } from 'react'

import { useEngineStatus } from '@/lib/engine'
import { isPractising, updateSettings, useSettings } from '@/lib/settings'

import { FIRST_RUN_BEGUN, FIRST_RUN_FINISHED, firstRunStepFor, type FirstRunStep } from './steps'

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

/** The step to show, or `null` when there is none. */
export function useFirstRunStep(): FirstRunStep | null {
  const cancelling = useEngineStatus((status) => status.predictPhase === 'cancelling')
  const begun = useSettings((settings) => settings.firstRunStep >= FIRST_RUN_BEGUN)
  const step = useSettings((settings) => {
    // What is done in the Practice room is no progress in the real one.
    if (settings.firstRunStep >= FIRST_RUN_FINISHED || isPractising(settings)) return null
    return firstRunStepFor({
      setupChosen: begun || settings.activePresetId !== null,
      gainDb: settings.lastState.masterGainDb,
      predictOn: settings.lastState.predictOn,
      cancelling,
    })
  })

  useEffect(() => {
    if (step !== null && step !== 'setup' && !begun)
      updateSettings({ firstRunStep: FIRST_RUN_BEGUN })
  }, [step, begun])

  useEffect(() => {
    if (step === 'gain') return finishOnceGainIsRaised()
  }, [step])

  return step
}
