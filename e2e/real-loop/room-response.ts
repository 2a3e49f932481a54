import { RATE_HZ, tones } from '../support/microphone'

const RT60_SECONDS = 0.5

/** A direct sound and an equally strong tail, through a loudspeaker of about 80 Hz to 8 kHz. */
export function roomResponse() {
  const noise = tones([], { noiseDb: 0, seconds: RT60_SECONDS })
  const decay = Math.log(1000) / (RT60_SECONDS * RATE_HZ)
  const response = noise.map((sample, at) => sample * Math.sqrt(2 * decay) * Math.exp(-decay * at))
  response[0] += 1

  const poleAt = (hz: number) => 1 - Math.exp((-2 * Math.PI * hz) / RATE_HZ)
  let [smooth, smoother, rumble] = [0, 0, 0]
  return response.map((sample) => {
    smooth += poleAt(8000) * (sample - smooth)
    smoother += poleAt(8000) * (smooth - smoother)
    rumble += poleAt(80) * (smoother - rumble)
    return smoother - rumble
  })
}

/** The response's highest gain, in steps of 1 Hz. The loop can howl once the rest makes up for it. */
export function peakGainDb(response: Float32Array) {
  let peakPower = 0
  for (let hz = 50; hz < 12000; hz += 1) {
    const twiceCosine = 2 * Math.cos((2 * Math.PI * hz) / RATE_HZ)
    let last = 0
    let earlier = 0
    for (let at = 0; at < response.length; at += 1) {
      const next = response[at] + twiceCosine * last - earlier
      earlier = last
      last = next
    }
    peakPower = Math.max(peakPower, last ** 2 + earlier ** 2 - twiceCosine * last * earlier)
  }
  return 10 * Math.log10(peakPower)
}
