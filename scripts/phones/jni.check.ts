import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { test } from 'node:test'

import { STOPPED_STATUS } from '@/modules/audio-engine/src/types'

import { membersOf } from './declarations'

const DESK = 'Pult "Süd" \\ 🎤'
const folder = process.env.JNI_DIR ?? 'build/jni'

const run = spawnSync(
  'java',
  ['-ea', '-Xcheck:jni', `-Djava.library.path=${folder}`, '-cp', folder, 'HostScenario'],
  { encoding: 'utf8' }
)

function payloads(event: string): Record<string, unknown>[] {
  return run.stdout
    .split('\n')
    .filter((line) => line.startsWith(`["${event}",`))
    .map((line) => JSON.parse(line)[1])
}

function changesOf(field: string): unknown[] {
  const values = payloads('status').map((status) => status[field])
  return values.filter((value, at) => value !== values[at - 1])
}

test('the JNI layer runs a whole service with no misuse of JNI', () => {
  assert.equal(run.status, 0, run.stderr + run.stdout.slice(-500))
  assert.doesNotMatch(run.stdout + run.stderr, /WARNING in native|WARNING: JNI|FATAL/)
})

test('the status follows the service', () => {
  assert.deepEqual(changesOf('session'), [
    ...['stopped', 'running', 'interrupted', 'running', 'interrupted', 'deviceLost'],
    ...['running', 'wrongRate', 'stopped', 'wrongRate', 'stopped'],
  ])
  assert.deepEqual(changesOf('predictPhase').slice(0, 3), ['off', 'learning', 'blocked'])
})

test('events have the fields that TypeScript declares', () => {
  const types = 'modules/audio-engine/src/types.ts'
  const devices = payloads('devices').at(-1) as { inputs: object[] }
  assert.deepEqual(Object.keys(devices).sort(), membersOf(types, 'DeviceList'))
  assert.deepEqual(Object.keys(devices.inputs[0]).sort(), membersOf(types, 'AudioDevice'))
  assert.deepEqual(Object.keys(payloads('status')[0]).sort(), Object.keys(STOPPED_STATUS).sort())
  for (const event of membersOf(types, 'AudioEngineEvents')) {
    assert.notEqual(payloads(event).length, 0, `no ${event} event`)
  }
})

test("a device's name arrives as it was given, and once", () => {
  assert.deepEqual(payloads('deviceLost'), [{ name: DESK }])
  assert.deepEqual(payloads('devices').at(-1)?.inputs, [
    { id: 'builtIn:Phone', name: 'Phone', kind: 'builtIn', channelCount: 1, sampleRate: 48000 },
    { id: `usb:${DESK}`, name: DESK, kind: 'usb', channelCount: 8, sampleRate: 48000 },
  ])
})
