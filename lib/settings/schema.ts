import * as v from 'valibot'

import { ChainStateSchema } from '@/lib/settings/chain-schema'
import { DEFAULT_CHAIN_STATE } from '@/modules/audio-engine/src/chain-state'
import { REQUIRED_SAMPLE_RATE } from '@/modules/audio-engine/src/types'

export const LANGUAGES = ['en', 'fr', 'es', 'pt', 'de'] as const
export type Language = (typeof LANGUAGES)[number]

/** The stages behind Main's Clarity Chain switch. */
export const VOCAL_STAGES = ['deEsserOn', 'clarityOn', 'presenceOn', 'levelerOn'] as const
export type VocalStage = (typeof VOCAL_STAGES)[number]

const Id = v.fallback(v.nullable(v.pipe(v.string(), v.nonEmpty())), null)
const Index = v.fallback(v.pipe(v.number(), v.safeInteger(), v.minValue(0)), 0)
const Flag = v.fallback(v.boolean(), false)

/** Every field has its own fallback, so one bad value costs nothing else. */
export const SettingsSchema = v.object({
  /** `null` follows the device until the user chooses. */
  language: v.fallback(v.nullable(v.picklist(LANGUAGES)), null),
  onboardingDone: Flag,
  welcomeStep: Index,
  firstRunHintDone: Flag,
  inputDeviceId: Id,
  outputDeviceId: Id,
  inputChannel: Index,
  sampleRate: v.fallback(
    v.pipe(v.number(), v.integer(), v.minValue(8000), v.maxValue(384000)),
    REQUIRED_SAMPLE_RATE
  ),
  lastState: v.fallback(ChainStateSchema, DEFAULT_CHAIN_STATE),
  activePresetId: Id,
  /** What the Clarity Chain switch brings back. */
  rememberedStages: v.fallback(v.pipe(v.array(v.picklist(VOCAL_STAGES)), v.nonEmpty()), [
    ...VOCAL_STAGES,
  ]),
})

export type Settings = v.InferOutput<typeof SettingsSchema>

export const DEFAULT_SETTINGS: Settings = v.parse(SettingsSchema, {})
