import * as v from 'valibot'

import { deviceLanguage, LANGUAGES } from '@/lib/languages'
import type { FileFormat } from '@/lib/storage/stored-file'
import { DEFAULT_CHAIN_STATE } from '@/modules/audio-engine/src/chain-state'
import { REQUIRED_SAMPLE_RATE } from '@/modules/audio-engine/src/types'

import { ChainStateSchema } from './chain-schema'

/** The stages behind Main's Clarity Chain switch. */
export const VOCAL_STAGES = ['deEsserOn', 'clarityOn', 'presenceOn', 'levelerOn'] as const

const Id = v.fallback(v.nullable(v.pipe(v.string(), v.nonEmpty())), null)
const Flag = v.fallback(v.boolean(), false)

function wholeNumber(min: number, max: number, initial = min): v.GenericSchema<number> {
  return v.fallback(v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max)), initial)
}

/** Every field has its own fallback, so one bad value costs nothing else. */
export const SettingsSchema = v.object({
  language: v.fallback(v.picklist(LANGUAGES), deviceLanguage),
  onboardingDone: Flag,
  welcomeStep: wholeNumber(0, 3),
  /** How far the hint on Main has come; 4 is finished or dismissed. */
  firstRunStep: wholeNumber(0, 4),
  inputDeviceId: Id,
  outputDeviceId: Id,
  inputChannel: wholeNumber(0, 255),
  sampleRate: wholeNumber(8000, 768000, REQUIRED_SAMPLE_RATE),
  lastState: v.fallback(ChainStateSchema, DEFAULT_CHAIN_STATE),
  activePresetId: Id,
  /** What the Clarity Chain switch brings back. */
  rememberedStages: v.fallback(v.pipe(v.array(v.picklist(VOCAL_STAGES)), v.nonEmpty()), [
    ...VOCAL_STAGES,
  ]),
})

export type Settings = v.InferOutput<typeof SettingsSchema>

export const DEFAULT_SETTINGS: Settings = v.parse(SettingsSchema, {})

export const SETTINGS_FORMAT: FileFormat<Settings> = {
  kind: 'settings',
  initial: DEFAULT_SETTINGS,
  decode: (content) => ({ value: v.parse(SettingsSchema, content), partial: false }),
}
