import type { Page } from '@playwright/test'

declare global {
  /** Plays one array of samples on each input channel. */
  var feedInput: (channels: number[][]) => void
  /** Takes every device whose label matches out of the browser's list, and puts the others back. */
  var unplug: (label: RegExp | null) => void
  var microphoneTrack: MediaStreamTrack
}

/** Replaces the microphone's samples with `feedInput`'s, which are floats and can pass full scale. */
export async function installFloatInput(page: Page) {
  await page.addInitScript(() => {
    Object.assign(AudioContext.prototype, {
      createMediaStreamSource(this: AudioContext) {
        const input = this.createGain()
        globalThis.feedInput = (channels) => {
          const buffer = this.createBuffer(channels.length, channels[0].length, this.sampleRate)
          channels.forEach((samples, index) => buffer.getChannelData(index).set(samples))
          const source = new AudioBufferSourceNode(this, { buffer })
          source.connect(input)
          source.start()
        }
        return input
      },
    })
  })
}

/** Lets a test do to Chromium's fake devices what a cable or a call does to real ones. */
export async function installPlugs(page: Page) {
  await page.addInitScript(() => {
    const devices = navigator.mediaDevices
    const [enumerate, open] = [
      devices.enumerateDevices.bind(devices),
      devices.getUserMedia.bind(devices),
    ]
    let unplugged: RegExp | null = null
    devices.enumerateDevices = async () =>
      (await enumerate()).filter(({ label }) => !unplugged?.test(label))
    devices.getUserMedia = async (constraints) => {
      const stream = await open(constraints)
      globalThis.microphoneTrack = stream.getAudioTracks()[0]
      return stream
    }
    globalThis.unplug = (label) => {
      unplugged = label
      devices.dispatchEvent(new Event('devicechange'))
    }
  })
}
