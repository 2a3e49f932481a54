import { act, fireEvent, render, screen } from '@testing-library/react-native'
import type { ReactElement } from 'react'

import { connectEngine } from '@/lib/engine'
import { i18n } from '@/lib/i18n'
import { DEFAULT_SETTINGS, useSettings } from '@/lib/settings'
import { audioEngine } from '@/modules/audio-engine'
import type { FakeAudioEngine, FakeScript } from '@/modules/audio-engine/src/fake-audio-engine'

import { DeviceBanners } from './device-banners'
import { DevicesScreen } from './devices-screen'
import { practiceStep } from './practice-step'

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }))
jest.mock('@/components/ui/screen', () => ({
  Screen: ({ children }: { children: unknown }) => children,
}))

const engine = audioEngine as FakeAudioEngine
let disconnect = () => {}

const after = (action: () => unknown, ms = 0) =>
  act(async () => {
    action()
    await jest.advanceTimersByTimeAsync(ms)
  })
const press = (role: string, name: string | RegExp) =>
  after(() => fireEvent.press(screen.getAllByRole(role, { name })[0]))

async function open(element: ReactElement, script: Partial<FakeScript> = {}) {
  jest.useFakeTimers()
  await i18n.changeLanguage('en')
  useSettings.setState(DEFAULT_SETTINGS)
  engine.reset(script)
  disconnect = connectEngine()
  render(element)
  await after(() => {})
}

afterEach(() => act(() => disconnect()))

test('an interface and its channel are saved, and its row stays while it is unplugged', async () => {
  await open(<DevicesScreen />)
  expect(screen.getByText(/No USB interface found/)).toBeOnTheScreen()
  await after(() => engine.simulatePlugIn())
  expect(screen.queryByText(/No USB interface found/)).toBeNull()

  await press('radio', /Stage Box/)
  await press('radio', '2')
  expect([engine.inputId, engine.inputChannel]).toEqual(['usb:Stage Box 2x2', 1])

  await after(() => engine.simulateUnplug())
  expect(screen.getByText('Not connected')).toBeOnTheScreen()
  await after(() => engine.simulatePlugIn())
  await press('button', 'Resume')
  expect(engine.status.session).toBe('running')
})

test('says where the output cannot be chosen, and where a device keeps its own rate', async () => {
  await open(<DevicesScreen />, { canChooseOutput: false, sampleRate: 44100 })
  expect(screen.getByText(/The system chooses the output/)).toBeOnTheScreen()
  expect(screen.queryByRole('radio', { name: /Speaker/ })).toBeNull()
  expect(screen.getByText(/The device stays at 44100\sHz/)).toBeOnTheScreen()
})

test('audio that stays stopped can be started again', async () => {
  await open(<DeviceBanners />)
  await after(() => engine.stop(), 1000)
  expect(screen.queryByText('The audio is stopped')).toBeNull()
  await after(() => {}, 5000)
  await press('button', 'Start')
  expect(engine.status.session).toBe('running')
  expect(screen.queryByText('The audio is stopped')).toBeNull()
})

test('a stall is named, rather than the pause that it causes', async () => {
  await open(<DeviceBanners />)
  await after(() => engine.simulateStatus({ session: 'interrupted', fault: 'stalled' }))
  expect(screen.getByText('The audio device has stopped')).toBeOnTheScreen()
})

test.each([
  [{ muted: true }, -24, false, 'unmute'],
  [{}, -24, false, 'raise'],
  [{}, -12, false, 'raise'],
  [{}, -12, true, 'predict'],
  [{}, -9, false, 'predict'],
  [{ predictPhase: 'learning' }, -12, true, 'wait'],
  [{ predictPhase: 'cancelling' }, -12, true, 'further'],
  [{ predictPhase: 'cancelling' }, 0, true, 'done'],
  [{ predictPhase: 'cancelling', heldBackDb: 8 }, 12, true, 'heldBack'],
] as const)('Practice, %j, at %d dB, notched %s: %s', (status, gainDb, notched, step) => {
  const quiet = { muted: false, predictPhase: 'off', heldBackDb: 0 } as const
  expect(practiceStep({ ...quiet, ...status }, { gainDb, notched })).toBe(step)
})
