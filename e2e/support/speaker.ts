import type { Page } from '@playwright/test'

export interface Heard {
  seconds: number
  peakDb: number
  /** The longest run of exact zeros, which is what a dropout or a shut gate sounds like. */
  longestGapMs: number
}

declare global {
  var takeHeard: () => Promise<Heard>
}

const TAP = `registerProcessor('tap', class extends AudioWorkletProcessor {
  frames = 0; peak = 0; gap = 0; longestGap = 0
  constructor() {
    super()
    this.port.onmessage = () => {
      this.port.postMessage({
        seconds: this.frames / sampleRate,
        peakDb: 20 * Math.log10(this.peak),
        longestGapMs: (1000 * this.longestGap) / sampleRate,
      })
      this.frames = this.peak = this.gap = this.longestGap = 0
    }
  }
  process([[samples = new Float32Array(128)]]) {
    for (const sample of samples) {
      this.peak = Math.max(this.peak, Math.abs(sample))
      this.gap = sample === 0 ? this.gap + 1 : 0
      this.longestGap = Math.max(this.longestGap, this.gap)
    }
    this.frames += samples.length
    return true
  }
})`

/** From the next load on, listens on the audio thread to whatever the page plays. */
export async function tapSpeaker(page: Page) {
  await page.addInitScript((source) => {
    const connect = AudioNode.prototype.connect as (this: AudioNode, to: AudioNode) => AudioNode
    async function listenTo(node: AudioNode) {
      const url = URL.createObjectURL(new Blob([source], { type: 'text/javascript' }))
      await node.context.audioWorklet.addModule(url)
      const tap = new AudioWorkletNode(node.context, 'tap', { numberOfOutputs: 0 })
      connect.call(node, tap)
      globalThis.takeHeard = () =>
        new Promise((resolve) => {
          tap.port.onmessage = ({ data }) => resolve(data)
          tap.port.postMessage(null)
        })
    }
    Object.assign(AudioNode.prototype, {
      connect(this: AudioNode, to: AudioNode) {
        // The page may close the context first.
        if (to instanceof AudioDestinationNode) listenTo(this).catch(() => {})
        return connect.call(this, to)
      },
    })
  }, TAP)
}

/** What the speaker plays while `action` runs, or for that many milliseconds. */
export async function listen(page: Page, action: number | (() => Promise<unknown>)) {
  await page.waitForFunction(() => 'takeHeard' in globalThis)
  await page.evaluate(() => takeHeard())
  await (typeof action === 'number' ? page.waitForTimeout(action) : action())
  return page.evaluate(() => takeHeard())
}
