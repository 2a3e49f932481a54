export const FIRST_RUN_STEPS = ['setup', 'lower', 'predict', 'talk', 'gain'] as const

export type FirstRunStep = (typeof FIRST_RUN_STEPS)[number]

/** Values of the stored `firstRunStep`, which starts at 0. */
export const FIRST_RUN_BEGUN = 1
export const FIRST_RUN_FINISHED = 4

/** Where a sound check starts. Every setup puts the fader far higher. */
export const STARTING_GAIN_DB = -20
const NEAR_ENOUGH_DB = 4

interface Progress {
  setupChosen: boolean
  gainDb: number
  predictOn: boolean
  cancelling: boolean
}

/**
 * The step that the operator is at, from what they have really done. It goes back when Predict
 * does, so that nobody is told to raise the gain without protection.
 */
export function firstRunStepFor(progress: Progress): FirstRunStep {
  if (progress.predictOn) return progress.cancelling ? 'gain' : 'talk'
  if (!progress.setupChosen) return 'setup'
  return progress.gainDb > STARTING_GAIN_DB + NEAR_ENOUGH_DB ? 'lower' : 'predict'
}
