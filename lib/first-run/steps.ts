export const FIRST_RUN_STEPS = ['setup', 'predict', 'talk', 'gain'] as const

export const FIRST_RUN_FINISHED = FIRST_RUN_STEPS.length

interface Progress {
  setupChosen: boolean
  predictOn: boolean
  cancelling: boolean
}

/**
 * The step that the operator is at, from what they have really done. It goes back when Predict
 * does, so that nobody is told to raise the gain without protection.
 */
export function firstRunStepFor(stored: number, progress: Progress): number {
  if (stored >= FIRST_RUN_FINISHED) return FIRST_RUN_FINISHED
  if (progress.predictOn) return FIRST_RUN_STEPS.indexOf(progress.cancelling ? 'gain' : 'talk')
  return FIRST_RUN_STEPS.indexOf(progress.setupChosen || stored > 0 ? 'predict' : 'setup')
}
