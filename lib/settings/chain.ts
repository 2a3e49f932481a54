import { VOCAL_STAGES } from '@/lib/settings/schema'
import { useSettings } from '@/lib/settings/store'
import type { ChainField, ChainState } from '@/modules/audio-engine/src/chain-state'
import type { SetStateOptions } from '@/modules/audio-engine/src/types'

/** The fields in which `changes` differs from `chain`. */
function changedFields(chain: ChainState, changes: Partial<ChainState>): ChainField[] {
  return (Object.keys(changes) as ChainField[]).filter((field) => changes[field] !== chain[field])
}

/** Whether two states are the same setup. The Predict switch is no part of a setup. */
export function isSameSetup(a: ChainState, b: ChainState): boolean {
  return changedFields(a, b).every((field) => field === 'predictOn')
}

/** A change by hand. Anything but the Predict switch leaves the active preset. */
export function changeChain(changes: Partial<ChainState>): void {
  const { lastState, activePresetId } = useSettings.getState()
  if (changedFields(lastState, changes).length === 0) return
  const next = { ...lastState, ...changes }
  useSettings.setState({
    lastState: next,
    activePresetId: isSameSetup(lastState, next) ? activePresetId : null,
    neverLouder: false,
  })
}

/** Replaces the chain with a preset's. A preset can switch Predict on, but never off. */
export function replaceChain(
  preset: { id: string; state: ChainState },
  { neverLouder = false }: SetStateOptions = {}
): void {
  useSettings.setState(({ lastState }) => ({
    lastState: { ...preset.state, predictOn: lastState.predictOn || preset.state.predictOn },
    activePresetId: preset.id,
    rememberedStages: [...VOCAL_STAGES],
    neverLouder,
  }))
}

export function isClarityChainOn(chain: ChainState): boolean {
  return VOCAL_STAGES.some((stage) => chain[stage])
}

/** Switches the four vocal stages off, or back on as they were. */
export function setClarityChain(on: boolean): void {
  const { lastState, rememberedStages } = useSettings.getState()
  if (on === isClarityChainOn(lastState)) return
  if (!on) {
    useSettings.setState({ rememberedStages: VOCAL_STAGES.filter((stage) => lastState[stage]) })
  }
  const stages = on ? rememberedStages : VOCAL_STAGES
  changeChain(Object.fromEntries(stages.map((stage) => [stage, on])))
}

/** Calls `listener` at once and on every change, with the arguments of `AudioEngine.setState`. */
export function followChain(
  listener: (chain: ChainState, options: SetStateOptions) => void
): () => void {
  listener(useSettings.getState().lastState, {})
  return useSettings.subscribe(({ lastState, neverLouder }, previous) => {
    if (lastState !== previous.lastState) listener(lastState, { neverLouder })
  })
}
