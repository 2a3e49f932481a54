import type { ReactElement } from 'react'

import { DeviceBanners } from '@/components/devices/device-banners'
import { FirstRunHint } from '@/components/first-run/first-run-hint'
import { StorageBanner } from '@/components/storage/storage-banner'

/** These come and go during a service. They take their room from the notches, so no control moves. */
export function Notices(): ReactElement {
  return (
    <>
      <DeviceBanners />
      <StorageBanner />
      <FirstRunHint />
    </>
  )
}
