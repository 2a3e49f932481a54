import { AppState } from 'react-native'

import { applyPreset, QUICK_SETUPS } from '@/lib/presets'
import { changeChain, DEFAULT_SETTINGS, updateSettings, useSettings } from '@/lib/settings'
import { audioEngine, PRACTICE_INPUT_ID } from '@/modules/audio-engine'
import type { FakeAudioEngine, FakeScript } from '@/modules/audio-engine/src/fake-audio-engine'

import {
  connectEngine,
  setPractice,
  setPredict,
  startEngine,
  toggleMute,
  useEngineStore,
  useNotches,
} from '.'

const engine = audioEngine as FakeAudioEngine
const maximumSafety = QUICK_SETUPS.find(({ id }) => id === 'maximumSafety')!
const settle = () => jest.advanceTimersByTimeAsync(0)
let disconnect: () => void
let onAppState: ((state: string) => void)[]

async function launch(script: Partial<FakeScript> = {}) {
  engine.reset(script)
  disconnect = connectEngine()
  await settle()
}

beforeEach(() => {
  jest.useFakeTimers()
  useSettings.setState({ ...DEFAULT_SETTINGS, live: null, neverLouder: false })
  onAppState = []
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    onAppState.push(listener as never)
    return { remove() {} }
  })
})

afterEach(() => {
  disconnect()
  jest.restoreAllMocks()
})

describe('starting', () => {
  test('opens muted, on the saved devices and chain', async () => {
    updateSettings({ inputDeviceId: 'usb:Desk', inputChannel: 1, outputDeviceId: 'usb:Desk' })
    changeChain({ masterGainDb: 9 })
    await launch()
    expect(engine).toMatchObject({ inputId: 'usb:Desk', inputChannel: 1, outputId: 'usb:Desk' })
    expect(engine.state.masterGainDb).toBe(9)
    expect(engine.status).toMatchObject({ session: 'running', muted: true })
  })

  test.each(['undetermined', 'denied', 'blocked', 'restricted', 'noMicrophone'] as const)(
    'is not even tried while the permission is %s, and follows a grant',
    async (permission) => {
      const start = jest.spyOn(engine, 'start')
      await launch({ permission })
      startEngine()
      expect(start).not.toHaveBeenCalled()

      engine.simulatePermission('granted')
      await settle()
      expect(engine.status.session).toBe('running')
    }
  )

  test('keeps the reason for a failure until a retry works', async () => {
    jest.spyOn(engine, 'start').mockRejectedValueOnce(new Error('Device is busy'))
    await launch()
    expect(useEngineStore.getState().startError).toBe('Device is busy')
    startEngine()
    await settle()
    expect(useEngineStore.getState()).toMatchObject({
      startError: null,
      status: { session: 'running' },
    })
  })

  test('happens again, muted, on return to an app whose audio was stopped', async () => {
    await launch()
    toggleMute()
    await engine.stop()
    onAppState.forEach((listener) => listener('active'))
    await settle()
    expect(engine.status).toMatchObject({ session: 'running', muted: true })
  })

  test('leaves the devices alone when another setting changes', async () => {
    await launch()
    const calls = (['setInput', 'setOutput', 'setSampleRate', 'start', 'stop'] as const).map(
      (name) => jest.spyOn(engine, name)
    )
    updateSettings({ language: 'de' })
    changeChain({ masterGainDb: -3 })
    await settle()
    calls.forEach((call) => expect(call).not.toHaveBeenCalled())
  })
})

describe('mute', () => {
  beforeEach(() => launch())

  test('the opening mute is lifted by Mute', () => {
    toggleMute()
    expect(engine.status.muted).toBe(false)
  })

  test('the opening mute is lifted by switching Predict on', () => {
    setPredict(true)
    expect(engine.status).toMatchObject({ muted: false, predictPhase: 'learning' })
  })

  test('no preset lifts it, and nor does switching Predict off', () => {
    applyPreset(maximumSafety)
    expect(engine.stateOptions).toEqual({ neverLouder: true })
    expect(engine.status).toMatchObject({ muted: true, predictPhase: 'learning' })
    setPredict(false)
    expect(engine.status.muted).toBe(true)
  })

  test.each([
    ['the button', toggleMute],
    ['the notification', () => engine.setMuted(true)],
  ])('a mute from %s is lifted by the button alone', async (_, mute) => {
    toggleMute()
    mute()
    setPredict(true)
    for (const permission of ['denied', 'granted'] as const) {
      engine.simulatePermission(permission)
      await settle()
    }
    setPractice(true)
    await settle()
    setPredict(true)
    expect(engine.status.muted).toBe(true)
    toggleMute()
    expect(engine.status.muted).toBe(false)
  })
})

describe('the Practice room', () => {
  test('runs without permission, and stops when it is left', async () => {
    await launch({ permission: 'blocked' })
    setPractice(true)
    await settle()
    expect(engine).toMatchObject({ inputId: PRACTICE_INPUT_ID, status: { session: 'running' } })
    setPractice(false)
    await settle()
    expect(engine).toMatchObject({ inputId: null, status: { session: 'stopped' } })
  })

  test('gives the live room back as it was, muted before anything else changes', async () => {
    changeChain({ masterGainDb: -6 })
    await launch()
    setPractice(true)
    await settle()
    setPredict(true)
    changeChain({ masterGainDb: 12 })
    expect(engine.status.muted).toBe(false)

    const mute = jest.spyOn(engine, 'setMuted')
    const setState = jest.spyOn(engine, 'setState')
    setPractice(false)
    await settle()
    expect(mute.mock.invocationCallOrder[0]).toBeLessThan(setState.mock.invocationCallOrder[0])
    expect(engine.state).toMatchObject({ masterGainDb: -6, predictOn: false })
    expect(engine.status).toMatchObject({ muted: true, session: 'running' })
    setPredict(true)
    expect(engine.status.muted).toBe(false)
  })
})

test('notches are listed lowest first, by phase, and go when the audio stops', async () => {
  await launch()
  engine.simulateNotches([
    { freqHz: 2512.7, depthDb: -8.8, lastTriggerMs: 100 },
    { freqHz: 315.4, depthDb: -3, lastTriggerMs: 61_000, state: 'releasing' },
    { freqHz: 1000, depthDb: -6, lastTriggerMs: 5000 },
  ])
  expect(useNotches.getState()).toEqual([
    { index: 1, freqHz: 315, depthDb: -3, phase: 'releasing' },
    { index: 2, freqHz: 1000, depthDb: -6, phase: 'held' },
    { index: 0, freqHz: 2510, depthDb: -9, phase: 'new' },
  ])
  await engine.stop()
  expect(useNotches.getState()).toEqual([])
})

test('when every depth changes at once, the labels catch up within half a second', async () => {
  await launch()
  const bankAt = (depthDb: number) =>
    Array.from({ length: 24 }, (_, step) => ({ freqHz: 100 * 1.2 ** step, depthDb }))
  engine.simulateNotches(bankAt(-30))
  engine.simulateNotches(bankAt(-6))
  await jest.advanceTimersByTimeAsync(500)
  expect(useNotches.getState().map(({ depthDb }) => depthDb)).toEqual(Array(24).fill(-6))
})
