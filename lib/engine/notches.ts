import { makeMutable, type SharedValue } from 'react-native-reanimated'
import { create } from 'zustand'
import { shallow } from 'zustand/shallow'

import type { Notch } from '@/modules/audio-engine'

/** A notch counts as new for this long after the ring last set it off. */
const NEW_FOR_MS = 3000

export type NotchPhase = 'new' | 'held' | 'releasing'

export interface ShownNotch {
  index: number
  freqHz: number
  depthDb: number
  phase: NotchPhase
}

/** The exact notches, for the bars. */
export const notchBars: SharedValue<ShownNotch[]> = makeMutable<ShownNotch[]>([])

/** The notches as they are written, lowest first. It changes only when a label would. */
export const useNotches = create<ShownNotch[]>(() => [])

function phaseOf({ state, lastTriggerMs }: Notch): NotchPhase {
  if (state === 'releasing') return 'releasing'
  return lastTriggerMs < NEW_FOR_MS ? 'new' : 'held'
}

function asWritten(notch: ShownNotch): ShownNotch {
  const freqHz =
    notch.freqHz < 1000 ? Math.round(notch.freqHz) : Number(notch.freqHz.toPrecision(3))
  return { ...notch, freqHz, depthDb: Math.round(notch.depthDb) }
}

function same(a: ShownNotch[], b: ShownNotch[]): boolean {
  return a.length === b.length && a.every((notch, position) => shallow(notch, b[position]))
}

let exact: ShownNotch[] = []

export function acceptNotches(notches: Notch[]): void {
  const next = notches
    .map((notch) => ({
      index: notch.index,
      freqHz: notch.freqHz,
      depthDb: notch.depthDb,
      phase: phaseOf(notch),
    }))
    .sort((a, b) => a.freqHz - b.freqHz)
  if (same(next, exact)) return
  exact = next
  notchBars.set(next)

  const written = next.map(asWritten)
  if (!same(written, useNotches.getState())) useNotches.setState(written, true)
}
