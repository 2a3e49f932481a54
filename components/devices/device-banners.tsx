import type { ReactElement } from 'react'

import { isPractising, useSettings } from '@/lib/settings'

import { PracticeBanner } from './practice-banner'
import { TroubleBanner } from './trouble-banner'

/** The Practice room's label stays beside any trouble, so that it never passes for live sound. */
export function DeviceBanners(): ReactElement {
  const practising = useSettings(isPractising)
  return (
    <>
      <TroubleBanner />
      {practising && <PracticeBanner />}
    </>
  )
}
