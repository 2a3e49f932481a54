import { makeMutable, type SharedValue } from 'react-native-reanimated'
import { create } from 'zustand'

import type { Meters } from '@/modules/audio-engine'

import { advance, needleAt, type Needle } from './ballistics'

/** Just under full scale, and above the limiter's highest ceiling. */
const CLIP_DB = -0.05

export type MeterSource = 'input' | 'output' | 'limiter'

const AT_REST = { input: needleAt(), output: needleAt(), limiter: needleAt(0) }

/** Shared, so that twenty readings a second render nothing. The limiter's is its gain reduction. */
export const needles: SharedValue<Record<MeterSource, Needle>> = makeMutable(AT_REST)

const useNeedles = create(() => AT_REST)

/** The held peak in whole dB, which changes far less often than the level. */
export function useHeldPeak(source: MeterSource): number {
  return useNeedles((now) => Math.round(now[source].heldDb))
}

export function useClipping(source: Exclude<MeterSource, 'limiter'>): boolean {
  return useNeedles((now) => now[source].heldDb >= CLIP_DB)
}

function show(next: Record<MeterSource, Needle>): void {
  needles.set(next)
  useNeedles.setState(next)
}

let lastReadingMs = 0

export function acceptMeters({ inputPeakDb, outputPeakDb, limiterGrDb }: Meters): void {
  const nowMs = performance.now()
  const elapsedMs = nowMs - lastReadingMs
  lastReadingMs = nowMs
  const { input, output, limiter } = useNeedles.getState()
  show({
    input: advance(input, inputPeakDb, elapsedMs),
    output: advance(output, outputPeakDb, elapsedMs),
    limiter: advance(limiter, limiterGrDb, elapsedMs),
  })
}

export function restMeters(): void {
  show(AT_REST)
}
