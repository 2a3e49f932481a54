import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { openSettings } from 'expo-linking'
import { AppState } from 'react-native'

import { PredictSwitch } from '@/components/main/predict-switch'
import { connectEngine } from '@/lib/engine'
import '@/lib/i18n'
import { audioEngine } from '@/modules/audio-engine'
import type { FakeAudioEngine, FakeScript } from '@/modules/audio-engine/src/fake-audio-engine'

import { PermissionBanner } from './permission-banner'

jest.mock('expo-router', () => ({ router: {} }))
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }))

const engine = audioEngine as FakeAudioEngine
const start = jest.spyOn(engine, 'start')
let disconnect: () => void

const happen = (event: () => unknown) =>
  act(async () => {
    event()
    await jest.advanceTimersByTimeAsync(0)
  })
const tap = (name: string) => happen(() => fireEvent.press(screen.getByRole('button', { name })))
const foreground = () =>
  happen(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, on]) => on('active')))

async function launch(script: Partial<FakeScript>) {
  engine.reset(script)
  render(
    <>
      <PermissionBanner />
      <PredictSwitch />
    </>
  )
  await happen(() => (disconnect = connectEngine()))
}

function expectStopped(title: string) {
  expect(screen.getByText(title)).toBeOnTheScreen()
  expect(screen.getByRole('switch')).toBeDisabled()
  expect(engine.status.session).toBe('stopped')
}

function expectRunningMuted() {
  expect(screen.queryByRole('button')).toBeNull()
  expect(screen.getByRole('switch')).toBeEnabled()
  expect(engine.status).toMatchObject({ session: 'running', muted: true })
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
})

afterEach(() => happen(disconnect))

test('with access there is no banner, and the audio opens muted', async () => {
  await launch({ permission: 'granted' })
  expectRunningMuted()
})

test.each([
  ['undetermined', 'Microphone access needed', 'Allow microphone'],
  ['denied', 'Microphone access was declined', 'Allow microphone'],
  ['blocked', 'Microphone access is off', 'Open Settings'],
  ['restricted', 'The microphone is restricted', 'Open Settings'],
  ['noMicrophone', 'No microphone found', 'Check again'],
] as const)('%s: says why, and neither starts nor prompts', async (permission, title, action) => {
  await launch({ permission })
  await foreground()
  expectStopped(title)
  expect(screen.getByRole('button', { name: action })).toBeOnTheScreen()
  expect(start).not.toHaveBeenCalled()
  expect(engine.permissionRequests).toBe(0)
})

test('a refusal is asked again until it is final, and then Settings brings the sound', async () => {
  await launch({ permission: 'undetermined', answer: 'denied' })
  await tap('Allow microphone')
  expectStopped('Microphone access was declined')

  engine.script.answer = 'blocked'
  await tap('Allow microphone')
  await tap('Open Settings')
  expect(openSettings).toHaveBeenCalledTimes(1)

  await happen(() => engine.simulatePermission('granted', { quietly: true }))
  expectStopped('Microphone access is off')
  await foreground()
  expectRunningMuted()
})

test('access revoked during a service stops the sound, which comes back muted', async () => {
  await launch({ permission: 'granted' })
  await happen(() => engine.setMuted(false))
  await happen(() => engine.simulatePermission('blocked'))
  expectStopped('Microphone access is off')
  await happen(() => engine.simulatePermission('granted'))
  expectRunningMuted()
})

test('a one-time grant that ran out in the background can be given again', async () => {
  await launch({ permission: 'granted' })
  await happen(() => engine.simulatePermission('undetermined', { quietly: true }))
  await foreground()
  expectStopped('Microphone access has ended')
  await tap('Allow microphone')
  expectRunningMuted()
})

test('plugging in a first microphone clears the banner', async () => {
  await launch({ permission: 'noMicrophone' })
  engine.script.permission = 'granted'
  await happen(() => engine.simulatePlugIn())
  expectRunningMuted()
})

test('a double tap prompts once, and a slow check does not undo the answer', async () => {
  await launch({ permission: 'undetermined' })
  const after = (ms: number, value) => new Promise((resolve) => setTimeout(resolve, ms, value))
  jest.spyOn(engine, 'getPermission').mockReturnValueOnce(after(200, 'undetermined'))
  const prompt = jest.spyOn(engine, 'requestPermission').mockReturnValueOnce(after(100, 'granted'))

  await tap('Allow microphone')
  await tap('Allow microphone')
  await foreground()
  engine.script.permission = 'granted'
  await act(() => jest.advanceTimersByTimeAsync(300))
  expect(prompt).toHaveBeenCalledTimes(1)
  expectRunningMuted()
})
