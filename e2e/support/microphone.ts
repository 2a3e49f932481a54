import { WaveFile } from 'wavefile'

export const RATE_HZ = 48000

/** Sines at `levelDb` (peak, dBFS) each, over seeded white noise at `noiseDb` (RMS). */
export function tones(
  frequenciesHz: number[],
  { levelDb = -26, noiseDb = -60, seconds = 10 } = {}
) {
  const level = 10 ** (levelDb / 20)
  const noise = Math.sqrt(12) * 10 ** (noiseDb / 20)
  let seed = 1
  return Float32Array.from({ length: seconds * RATE_HZ }, (_, frame) => {
    seed = (seed * 48271) % 0x7fffffff
    const turns = (2 * Math.PI * frame) / RATE_HZ
    const sines = frequenciesHz.reduce((sum, hz) => sum + Math.sin(hz * turns), 0)
    return level * sines + noise * (seed / 0x7fffffff - 0.5)
  })
}

/** 16-bit mono, which is what Chromium's fake microphone plays. */
export function wavOf(samples: Float32Array) {
  const wav = new WaveFile()
  wav.fromScratch(1, RATE_HZ, '32f', samples)
  wav.toBitDepth('16')
  return wav.toBuffer()
}
