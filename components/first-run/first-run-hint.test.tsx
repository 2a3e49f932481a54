import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { connectEngine, setPractice, setPredict } from '@/lib/engine'
import '@/lib/i18n'
import { changeChain, DEFAULT_SETTINGS, updateSettings, useSettings } from '@/lib/settings'
import { audioEngine } from '@/modules/audio-engine'
import type { FakeAudioEngine } from '@/modules/audio-engine/src/fake-audio-engine'

import { FirstRunHint } from './first-run-hint'

const engine = audioEngine as FakeAudioEngine
const hint = () => screen.queryByTestId('first-run-hint')
let disconnect: () => void

async function happen(event: () => unknown, thenWaitMs = 0) {
  await act(async () => void event())
  await act(() => jest.advanceTimersByTimeAsync(thenWaitMs))
}

beforeEach(async () => {
  jest.useFakeTimers()
  engine.reset({ learningMs: 1000 })
  useSettings.setState(DEFAULT_SETTINGS)
  render(<FirstRunHint />)
  await happen(() => (disconnect = connectEngine()))
})

afterEach(() => happen(disconnect))

test('it follows what the operator does, and leaves once the gain has been raised', async () => {
  expect(hint()).toHaveTextContent(/Pick a Quick Setup/)
  await happen(() => updateSettings({ activePresetId: 'speech' }))
  expect(hint()).toHaveTextContent(/fader down to about −20/)
  await happen(() => changeChain({ masterGainDb: -18 }))
  expect(hint()).toHaveTextContent(/Turn Predict on/)
  await happen(() => setPredict(true))
  expect(hint()).toHaveTextContent(/Talk into the mic/)
  await happen(() => changeChain({ masterGainDb: -10 }), 60_000)
  expect(hint()).toHaveTextContent(/raise the gain/)
  await happen(() => changeChain({ masterGainDb: -9 }), 1000)
  expect(hint()).not.toBeNull()
  await happen(() => {}, 5000)
  expect(hint()).toBeNull()
  await happen(() => setPredict(false))
  expect(hint()).toBeNull()
})

test('it never says to raise the gain while Predict is off', async () => {
  await happen(() => changeChain({ masterGainDb: -20 }))
  await happen(() => setPredict(true), 1000)
  expect(hint()).toHaveTextContent(/raise the gain/)
  await happen(() => setPredict(false))
  expect(hint()).toHaveTextContent(/Turn Predict on/)
})

test('the Practice room does not use it up', async () => {
  await happen(() => setPractice(true))
  await happen(() => setPredict(true), 1000)
  await happen(() => changeChain({ masterGainDb: 0 }), 10_000)
  expect(hint()).toBeNull()
  await happen(() => setPractice(false))
  expect(hint()).toHaveTextContent(/Pick a Quick Setup/)
})

test('dismissing it is remembered', async () => {
  await happen(() => fireEvent.press(screen.getByRole('button', { name: 'Hide these tips' })))
  expect(hint()).toBeNull()
  expect(useSettings.getState().firstRunStep).toBe(4)
})
