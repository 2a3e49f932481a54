import * as v from 'valibot'

import { ChainStateSchema } from '@/lib/settings/chain-schema'
import type { FileFormat } from '@/lib/storage/stored-file'

import { cleanName, shortenName } from './name'

const Timestamp = v.fallback(
  v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check((iso) => !Number.isNaN(Date.parse(iso)))
  ),
  () => new Date().toISOString()
)

const UserPresetSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  name: v.pipe(
    v.string(),
    v.transform((name) => shortenName(cleanName(name))),
    v.nonEmpty()
  ),
  kind: v.fallback(v.literal('user'), 'user'),
  state: ChainStateSchema,
  createdAt: Timestamp,
  updatedAt: Timestamp,
})

export type UserPreset = v.InferOutput<typeof UserPresetSchema>

export const PRESETS_FORMAT: FileFormat<UserPreset[]> = {
  kind: 'presets',
  initial: [],
  decode(content) {
    const entries = v.parse(v.array(v.unknown()), content)
    const presets = new Map<string, UserPreset>()
    for (const entry of entries) {
      const { success, output } = v.safeParse(UserPresetSchema, entry)
      if (success && !presets.has(output.id)) presets.set(output.id, output)
    }
    return { value: [...presets.values()], partial: presets.size < entries.length }
  },
}
