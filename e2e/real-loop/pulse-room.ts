import { type ChildProcess, execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { promisify } from 'node:util'

import { expect } from '@playwright/test'
import { WaveFile } from 'wavefile'

import { RATE_HZ } from '../support/microphone'
import { peakGainDb, roomResponse } from './room-response'

const FORMAT = `format=float32le rate=${RATE_HZ}`
const RAW = ['--raw', '--format=float32le', `--rate=${RATE_HZ}`, '--channels=1']

/**
 * A PulseAudio server of its own, with no hardware. The sink `loudspeaker` plays through a room's
 * response into the sink `air`, and the source `microphone` hears the air.
 */
export class PulseRoom {
  private readonly folder = mkdtempSync(path.join(tmpdir(), 'real-loop-'))
  private readonly children: ChildProcess[] = []
  readonly env = { ...process.env, PULSE_SERVER: `unix:${this.folder}/socket` }

  async start() {
    const wav = new WaveFile()
    const response = roomResponse()
    wav.fromScratch(2, RATE_HZ, '32f', [response, response])
    writeFileSync(`${this.folder}/room.wav`, wav.toBuffer())
    writeFileSync(
      `${this.folder}/server.pa`,
      `load-module module-native-protocol-unix socket=${this.folder}/socket auth-anonymous=1
      load-module module-null-sink sink_name=air ${FORMAT} channels=2 norewinds=1
      load-module module-virtual-surround-sink sink_name=loudspeaker sink_master=air hrir=${this.folder}/room.wav use_volume_sharing=no ${FORMAT}
      load-module module-remap-source source_name=microphone master=air.monitor channels=1 channel_map=mono master_channel_map=front-left remix=no
      set-default-sink loudspeaker
      set-default-source microphone\n`
    )
    // Chromium opens its streams at the server's default rate.
    writeFileSync(
      `${this.folder}/daemon.conf`,
      `default-sample-rate = ${RATE_HZ}\nflat-volumes = no\n`
    )
    const home = {
      PULSE_CONFIG: `${this.folder}/daemon.conf`,
      PULSE_RUNTIME_PATH: this.folder,
      PULSE_STATE_PATH: this.folder,
    }
    this.spawn('pulseaudio', ['-n', '--exit-idle-time=-1', `--file=${this.folder}/server.pa`], home)
    await expect(() => this.run('pactl', 'get-source-volume', 'microphone')).toPass({
      timeout: 10_000,
    })
  }

  /** Measures the loop with a click, and turns the loudspeaker so that it howls at this gain. */
  async setHowlPoint(gainDb: number) {
    const click = new Float32Array(RATE_HZ)
    click[RATE_HZ / 4] = 1
    writeFileSync(`${this.folder}/click.raw`, click)
    const heard = await this.record(`${this.folder}/response.raw`, async () => {
      await sleep(1000)
      await this.run('pacat', ...RAW, `${this.folder}/click.raw`)
      await sleep(1000)
    })
    const onset = heard.findIndex((sample) => Math.abs(sample) > 1e-4)
    expect(onset, 'the click comes back').toBeGreaterThan(0)
    const volumeDb = -gainDb - peakGainDb(heard.subarray(onset, onset + RATE_HZ / 2))
    await this.run('pactl', 'set-sink-volume', 'loudspeaker', (10 ** (volumeDb / 20)).toFixed(5))
  }

  /** Plays a sound file into the air, over and over. */
  talk(file: string) {
    const player = this.spawn('paplay', ['--device=air', '--latency-msec=500', file])
    player.on('exit', (code) => code === 0 && this.talk(file))
  }

  /** What the microphone hears while `action` runs. It is also left in `file`, as raw floats. */
  async record(file: string, action: () => Promise<unknown>) {
    const recorder = this.spawn('parec', [...RAW, '--latency-msec=100', file])
    await action()
    recorder.kill()
    await once(recorder, 'exit')
    return new Float32Array(new Uint8Array(readFileSync(file)).buffer)
  }

  async stop() {
    for (const child of this.children.reverse()) {
      child.removeAllListeners('exit')
      if (child.kill()) await once(child, 'exit')
    }
    rmSync(this.folder, { recursive: true })
  }

  private spawn(command: string, args: string[], env = {}) {
    const child = spawn(command, args, { env: { ...this.env, ...env }, stdio: 'ignore' })
    this.children.push(child)
    return child
  }

  private run(command: string, ...args: string[]) {
    return promisify(execFile)(command, args, { env: this.env })
  }
}
