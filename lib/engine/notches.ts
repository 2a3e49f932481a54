import { makeMutable, type SharedValue } from 'react-native-reanimated'
import { create } from 'zustand'
import { shallow, useShallow } from 'zustand/shallow'

import type { Notch } from '@/modules/audio-engine'

/** A notch counts as new for this long after the ring last set it off. */
const NEW_FOR_MS = 3000

/** Text is dear: rewriting all 24 depths in one frame would make a slow phone drop the next. */
const DEPTHS_AT_ONCE = 6
const CATCH_UP_MS = 120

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

export function useNotchAt(position: number | null): ShownNotch | undefined {
  return useNotches(useShallow((notches) => (position === null ? undefined : notches[position])))
}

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

function withoutDepths(notches: ShownNotch[]): ShownNotch[] {
  return notches.map((notch) => ({ ...notch, depthDb: 0 }))
}

let exact: ShownNotch[] = []
let catchingUp: ReturnType<typeof setTimeout> | undefined

/** A change to the list itself is written at once. Of changed depths, the furthest out go first. */
function write(): void {
  clearTimeout(catchingUp)
  const written = useNotches.getState()
  const wanted = exact.map(asWritten)
  if (same(wanted, written)) return
  if (!same(withoutDepths(wanted), withoutDepths(written))) return useNotches.setState(wanted, true)

  const errorsDb = wanted.map(({ depthDb }, position) =>
    Math.abs(depthDb - written[position].depthDb)
  )
  const due = [...errorsDb.keys()]
    .sort((a, b) => errorsDb[b] - errorsDb[a])
    .slice(0, DEPTHS_AT_ONCE)
  useNotches.setState(
    written.map((notch, position) => (due.includes(position) ? wanted[position] : notch)),
    true
  )
  catchingUp = setTimeout(write, CATCH_UP_MS)
}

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
  write()
}
