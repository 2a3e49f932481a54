import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Profiler } from 'react'

import { connectEngine } from '@/lib/engine'
import { i18n } from '@/lib/i18n'
import { DEFAULT_SETTINGS, useSettings } from '@/lib/settings'
import { audioEngine } from '@/modules/audio-engine'
import type { FakeAudioEngine, FakeScript } from '@/modules/audio-engine/src/fake-audio-engine'

import { MainScreen } from './main-screen'

const mockPush = jest.fn()
const mockFrameRendered = jest.fn()

jest.mock('expo-router', () => ({ router: { push: (href: unknown) => mockPush(href) } }))
jest.mock('@/components/ui/screen', () => ({
  SafeScreen: ({ children }: { children: unknown }) => {
    mockFrameRendered()
    return children
  },
}))

const engine = audioEngine as FakeAudioEngine
const committed = jest.fn()
const status = () => screen.getByTestId('predict-status')
const predict = () => screen.getByRole('switch', { name: 'Predict' })
let disconnect: () => void

async function openMain(script: Partial<FakeScript> = {}) {
  engine.reset(script)
  disconnect = connectEngine()
  await jest.advanceTimersByTimeAsync(0)
  render(
    <Profiler id="main" onRender={committed}>
      <MainScreen />
    </Profiler>
  )
  fireEvent(screen.getByTestId('notch-display'), 'layout', {
    nativeEvent: { layout: { width: 372 } },
  })
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
  useSettings.setState({ ...DEFAULT_SETTINGS, language: 'en', firstRunStep: 4 })
})

afterEach(() => disconnect())

test('Predict goes from Off through learning to the measured figure', async () => {
  await openMain({ cancelDb: 11.6 })
  expect(status()).toHaveTextContent('Off')
  fireEvent.press(predict())
  expect(status()).toHaveTextContent('learning the room…')
  await act(() => jest.advanceTimersByTimeAsync(1000))
  expect(status()).toHaveTextContent('cancelling 12 dB')
})

test('the status leads to its own Help topic, and holding back comes first', async () => {
  await openMain({ sampleRate: 44100 })
  fireEvent.press(predict())
  expect(status()).toHaveTextContent('needs 48000 Hz!')
  fireEvent.press(status())
  act(() => engine.simulateStatus({ heldBackDb: 5.7 }))
  expect(screen.queryByTestId('holding-back')).toBeNull()
  await act(() => jest.advanceTimersByTimeAsync(500))
  fireEvent.press(screen.getByText('holding back 6 dB'))
  expect(mockPush.mock.calls.map(([href]) => href.params.topic)).toEqual([
    'sampleRate',
    'holdingBack',
  ])
})

test('an interruption is not passed off as cancelling, or as an all-clear', async () => {
  await openMain()
  fireEvent.press(predict())
  await act(() => jest.advanceTimersByTimeAsync(1000))
  expect(screen.getByText('No feedback detected')).toBeTruthy()
  act(() => engine.simulateInterruption())
  expect(status()).toHaveTextContent('paused')
  expect(screen.queryByText('No feedback detected')).toBeNull()
})

test('without the microphone every processing control is disabled', async () => {
  await openMain({ permission: 'blocked' })
  const controls = [
    ...screen.getAllByRole('switch'),
    screen.getByTestId('mute'),
    screen.getByTestId('fader'),
  ]
  expect(controls).toHaveLength(5)
  controls.forEach((control) => expect(control).toBeDisabled())
  fireEvent(screen.getByTestId('fader'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  })
  expect(engine.state.masterGainDb).toBe(0)
})

test('a screen reader moves the fader and hears its value', async () => {
  await openMain()
  fireEvent(screen.getByTestId('fader'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  })
  expect(engine.state.masterGainDb).toBe(-0.5)
  expect(screen.getByTestId('fader')).toHaveAccessibilityValue({ text: /^−0\.5\sdB$/ })
})

test('the meters hold a clip and the gain reduction, and then let them go', async () => {
  await openMain()
  act(() => engine.simulateMeters({ inputPeakDb: 0, outputPeakDb: -0.1, limiterGrDb: 4.2 }))
  const quiet = { inputPeakDb: -30, outputPeakDb: -24, limiterGrDb: 0 }
  const spoken = () =>
    screen.getAllByRole('meter').map((meter) => meter.props['aria-valuetext'].replace(/\s/g, ' '))
  act(() => engine.simulateMeters(quiet))
  expect(spoken()).toEqual(['clipping', '0 dBFS', 'limiting 4 dB'])
  await act(() => jest.advanceTimersByTimeAsync(2000))
  act(() => engine.simulateMeters(quiet))
  expect(spoken()).toEqual(['−30 dBFS', '−24 dBFS', 'limiting 0 dB'])
})

test('notches are listed in the reader’s language, and Clear notches empties the bank', async () => {
  await openMain()
  act(() => engine.simulateNotches([{ freqHz: 2512, depthDb: -9 }]))
  await act(() => i18n.changeLanguage('fr'))
  expect(screen.getByRole('listitem', { name: /^2,51\skHz, −9\sdB, nouveau$/ })).toBeTruthy()
  await act(() => i18n.changeLanguage('en'))
  fireEvent.press(screen.getByRole('button', { name: 'Clear notches' }))
  expect(screen.getByText('No feedback detected')).toBeTruthy()
})

describe('an engine event', () => {
  const send = (wobble: number) =>
    act(() => {
      engine.simulateMeters({
        inputPeakDb: -12 - wobble * 20,
        outputPeakDb: -9 - wobble * 20,
        limiterGrDb: 0,
      })
      engine.simulateNotches([{ freqHz: 2510 + wobble, depthDb: -9 + wobble }])
      engine.simulateStatus({
        predictPhase: 'cancelling',
        cancelDb: 12 + wobble,
        inputPeakDb: -wobble,
      })
    })

  beforeEach(async () => {
    await openMain()
    fireEvent.press(predict())
    send(0)
    jest.clearAllMocks()
  })

  test('renders nothing at all unless a written figure changes', () => {
    for (const wobble of [0.1, 0.4, 0.2, 0.3]) send(wobble)
    expect(committed).not.toHaveBeenCalled()
  })

  test('never renders the screen around a figure that does change', () => {
    send(3)
    expect(status()).toHaveTextContent('cancelling 15 dB')
    expect(screen.getByRole('listitem', { name: /−6\sdB/ })).toBeTruthy()
    expect(mockFrameRendered).not.toHaveBeenCalled()
  })
})
