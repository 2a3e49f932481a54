import { useEngineStatus } from '@/lib/engine'

/** How far the gain is below the fader, in whole dB. A muted output holds nothing back. */
export function useHeldBackDb(): number {
  return useEngineStatus(({ muted, heldBackDb }) => (muted ? 0 : Math.round(heldBackDb)))
}
