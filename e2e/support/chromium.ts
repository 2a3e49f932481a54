import { existsSync } from 'node:fs'

import type { LaunchOptions } from '@playwright/test'

const DEBIAN_CHROMIUM = '/usr/bin/chromium'

/** Debian's Chromium, or else Playwright's own, with a fake microphone that loops `wav`. */
export function chromiumOptions({
  wav,
  allowMicrophone = true,
}: { wav?: string; allowMicrophone?: boolean } = {}): LaunchOptions {
  return {
    ...(existsSync(DEBIAN_CHROMIUM)
      ? { executablePath: DEBIAN_CHROMIUM }
      : { channel: 'chromium' }),
    args: [
      '--use-fake-device-for-media-stream',
      allowMicrophone ? '--auto-accept-camera-and-microphone-capture' : '--deny-permission-prompts',
      ...(wav ? [`--use-file-for-fake-audio-capture=${wav}`] : []),
    ],
  }
}
