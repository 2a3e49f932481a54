import { useCanProcess, useEngineStatus, useEngineStore } from '@/lib/engine'
import { useLasting } from '@/lib/use-lasting'

export type Trouble =
  'deviceLost' | 'stalled' | 'interrupted' | 'failed' | 'stopped' | 'wrongRate' | 'silentInput'

/** The audio is stopped for a moment at launch and on the way to and from the Practice room. */
const STOPPED_AFTER_MS = 3000

/** The one thing most in the way of the sound. A missing permission has a banner of its own. */
export function useTrouble(): Trouble | null {
  const canProcess = useCanProcess()
  const stopped = useEngineStatus(({ session }) => session === 'stopped')
  const stayedStopped = useLasting(stopped && canProcess, STOPPED_AFTER_MS)
  return useEngineStore(({ status: { session, fault }, startError }) => {
    if (!canProcess) return null
    if (session === 'stopped' && startError !== null) return 'failed'
    if (session === 'stopped') return stayedStopped ? session : null
    if (session === 'deviceLost') return session
    return session === 'running' || fault === 'stalled' ? fault : session
  })
}
