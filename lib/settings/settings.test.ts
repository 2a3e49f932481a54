import { launch } from '@/lib/storage/testing/launch'
import { MemoryDisk } from '@/lib/storage/testing/memory-disk'

let disk: MemoryDisk
let app: ReturnType<typeof launch>

const settings = () => app.useSettings.getState()
const stored = () => JSON.parse(disk.read('settings.json')).settings

beforeEach(() => {
  jest.useFakeTimers()
  disk = new MemoryDisk()
  app = launch(disk)
})

afterEach(() => jest.clearAllTimers())

describe('saving', () => {
  test('a relaunch brings everything back, with Predict off', () => {
    app.updateSettings({ language: 'fr', inputChannel: 1 })
    app.changeChain({ masterGainDb: 4.5, predictOn: true })
    jest.advanceTimersByTime(1000)
    expect(launch(disk).useSettings.getState()).toMatchObject({
      language: 'fr',
      inputChannel: 1,
      lastState: { masterGainDb: 4.5, predictOn: false },
    })
  })

  test('a drag that never pauses is saved as it goes, in few writes', () => {
    const write = jest.spyOn(disk, 'write')
    for (let frame = 1; frame <= 50; frame++) {
      app.changeChain({ masterGainDb: -frame })
      jest.advanceTimersByTime(50)
      if (frame > 20) expect(stored().lastState.masterGainDb).toBeLessThanOrEqual(20 - frame)
    }
    expect(write.mock.calls.length).toBeLessThan(10)
  })

  test('going to the background saves at once', () => {
    app.changeChain({ notchMax: 4 })
    app.goToBackground()
    expect(stored().lastState.notchMax).toBe(4)
  })

  test("a tab that changed nothing leaves the other's settings alone", () => {
    const other = launch(disk)
    other.updateSettings({ language: 'de' })
    other.goToBackground()
    app.goToBackground()
    expect(stored().language).toBe('de')
  })

  test('a failed write is reported until one succeeds, and the change stays in use', () => {
    disk.stepsLeft = 0
    app.changeChain({ notchMax: 4 })
    jest.advanceTimersByTime(1000)
    expect(app.useStorageProblems.getState().settingsUnsaved).toBe(true)
    expect(settings().lastState.notchMax).toBe(4)

    disk.stepsLeft = Infinity
    app.saveSettings()
    expect(app.useStorageProblems.getState().settingsUnsaved).toBe(false)
    expect(stored().lastState.notchMax).toBe(4)
  })

  test('corrupt settings give the defaults and keep the presets', () => {
    app.savePreset('Hall')
    disk.files.set('settings.json', '{"format":1,"sett')
    app = launch(disk)
    expect(settings()).toMatchObject(app.DEFAULT_SETTINGS)
    expect(app.usePresets.getState().presets).toMatchObject([{ name: 'Hall' }])
  })
})

describe('the Clarity Chain switch', () => {
  test('brings the stages back as they were, also after a relaunch', () => {
    app.changeChain({ clarityOn: false, levelerOn: false })
    const before = settings().lastState
    app.setClarityChain(false)
    app.setClarityChain(false)
    expect(app.isClarityChainOn(settings().lastState)).toBe(false)
    expect(settings().lastState).toMatchObject({ limiterOn: true, notchesOn: true })

    app.goToBackground()
    app = launch(disk)
    app.setClarityChain(true)
    expect(settings().lastState).toEqual(before)
  })

  test('always switches something on', () => {
    app.changeChain({ clarityOn: false, levelerOn: false, deEsserOn: false, presenceOn: false })
    app.setClarityChain(true)
    expect(app.isClarityChainOn(settings().lastState)).toBe(true)
  })
})

test('the Practice room changes neither the saved nor the live audio settings', () => {
  app.applyPreset(app.VENUES[0])
  app.updateSettings({ inputDeviceId: 'usb:Desk' })
  app.goToBackground()
  const live = stored()

  app.beginPractice()
  app.changeChain({ masterGainDb: 12, predictOn: true })
  app.beginPractice()
  app.setClarityChain(false)
  app.updateSettings({ inputDeviceId: null, sampleRate: 44100, language: 'es' })
  app.goToBackground()
  expect(settings().lastState.masterGainDb).toBe(12)
  expect(stored()).toEqual({ ...live, language: 'es' })

  app.endPractice()
  expect(settings()).toMatchObject({ ...live, language: 'es', live: null })
})

test.each([false, true])(
  'a reset restores the defaults, never louder (practising: %s)',
  (practise) => {
    app.updateSettings({ language: 'de', onboardingDone: true, inputDeviceId: 'usb:Desk' })
    app.changeChain({ masterGainDb: -30, predictOn: true })
    app.savePreset('Hall')
    if (practise) app.beginPractice()
    const setState = jest.fn()
    app.followChain(setState)

    app.resetSettings()
    app.goToBackground()
    expect(setState).toHaveBeenLastCalledWith(app.DEFAULT_SETTINGS.lastState, { neverLouder: true })
    expect(stored()).toEqual({ ...app.DEFAULT_SETTINGS, onboardingDone: true })
    expect(launch(disk).usePresets.getState().presets).toHaveLength(1)
  }
)
