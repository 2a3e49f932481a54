import { updateSettings, useSettings } from '@/lib/settings'
import { audioEngine } from '@/modules/audio-engine'

/** Choosing the saved rate again asks once more, for a device that did not grant it. */
export function chooseSampleRate(sampleRate: number): void {
  if (sampleRate === useSettings.getState().sampleRate) void audioEngine.setSampleRate(sampleRate)
  else updateSettings({ sampleRate })
}
