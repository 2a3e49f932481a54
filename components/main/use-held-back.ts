import { useEffect, useState } from 'react'

import { useEngineStatus } from '@/lib/engine'

const LASTING_MS = 400

/** How far the gain is below the fader, in whole dB. A muted output holds nothing back. */
export function useHeldBackDb(): number {
  return useEngineStatus(({ muted, heldBackDb }) => (muted ? 0 : Math.round(heldBackDb)))
}

/** The gain trails every rise of the fader for a moment, which is not worth a warning. */
export function useLastingHeldBackDb(): number {
  const heldBackDb = useHeldBackDb()
  const holding = heldBackDb > 0
  const [lasting, setLasting] = useState(false)
  useEffect(() => {
    if (!holding) return
    const timer = setTimeout(() => setLasting(true), LASTING_MS)
    return () => {
      clearTimeout(timer)
      setLasting(false)
    }
  }, [holding])
  return lasting ? heldBackDb : 0
}
