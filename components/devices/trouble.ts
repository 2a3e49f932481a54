import { useCanProcess, useEngineStore } from '@/lib/engine'

export type Trouble =
  'deviceLost' | 'stalled' | 'interrupted' | 'failed' | 'wrongRate' | 'silentInput'

/** The one thing most in the way of the sound. A missing permission has a banner of its own. */
export function useTrouble(): Trouble | null {
  const canProcess = useCanProcess()
  return useEngineStore(({ status: { session, fault }, startError }) => {
    if (!canProcess) return null
    if (session === 'deviceLost') return session
    if (fault === 'stalled') return fault
    if (session === 'interrupted' || session === 'wrongRate') return session
    return session === 'stopped' && startError !== null ? 'failed' : fault
  })
}
