import { makeMutable, type SharedValue } from 'react-native-reanimated'

import { SILENCE_DB, type Meters } from '@/modules/audio-engine'

const SILENT: Meters = { inputPeakDb: SILENCE_DB, outputPeakDb: SILENCE_DB, limiterGrDb: 0 }

/** The newest peaks. A shared value, so that twenty readings a second render nothing. */
export const meters: SharedValue<Meters> = makeMutable(SILENT)

export function acceptMeters(reading: Meters = SILENT): void {
  meters.set(reading)
}
