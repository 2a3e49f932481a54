import { existsSync } from 'node:fs'
import path from 'node:path'

import type { LaunchOptions } from '@playwright/test'

const executablePath = process.env
  .PATH!.split(path.delimiter)
  .map((folder) => path.join(folder, 'chromium'))
  .find(existsSync)

/** The Chromium on PATH, or else Playwright's own, with a fake microphone that loops `wav`. */
export function chromiumOptions({
  wav,
  allowMicrophone = true,
}: { wav?: string; allowMicrophone?: boolean } = {}): LaunchOptions {
  return {
    ...(executablePath ? { executablePath } : { channel: 'chromium' }),
    args: [
      '--use-fake-device-for-media-stream',
      allowMicrophone ? '--auto-accept-camera-and-microphone-capture' : '--deny-permission-prompts',
      ...(wav ? [`--use-file-for-fake-audio-capture=${wav}`] : []),
    ],
  }
}
