import { useEngineStatus } from '@/lib/engine'
import { useLasting } from '@/lib/use-lasting'

const LASTING_MS = 400

/** How far the gain is below the fader, in whole dB. A muted output holds nothing back. */
export function useHeldBackDb(): number {
  return useEngineStatus(({ muted, heldBackDb }) => (muted ? 0 : Math.round(heldBackDb)))
}

/** The gain trails every rise of the fader for a moment, which is not worth a warning. */
export function useLastingHeldBackDb(): number {
  const heldBackDb = useHeldBackDb()
  return useLasting(heldBackDb > 0, LASTING_MS) ? heldBackDb : 0
}
