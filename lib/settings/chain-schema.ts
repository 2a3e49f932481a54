import * as v from 'valibot'

import {
  CHAIN_FIELDS,
  type ChainField,
  type ChainState,
} from '@/modules/audio-engine/src/chain-state'

function schemaOf(field: (typeof CHAIN_FIELDS)[ChainField]): v.GenericSchema {
  if ('options' in field) return v.picklist(field.options)
  if (!('min' in field)) return v.boolean()
  // Clamping, because the default can be far from the value meant: -61 dB must not become 0 dB.
  return v.pipe(
    v.number(),
    v.transform((value) => ('integer' in field ? Math.round(value) : value)),
    v.transform((value) => Math.min(Math.max(value, field.min), field.max))
  )
}

const entries = Object.entries(CHAIN_FIELDS).map(([name, field]) => [
  name,
  v.fallback(schemaOf(field), field.initial),
])

/** A ChainState as it is stored. Predict always reads as off, whatever was written. */
export const ChainStateSchema = v.pipe(
  v.object(Object.fromEntries(entries)),
  v.transform((state): ChainState => ({ ...(state as ChainState), predictOn: false }))
)
