import { ChainStateSchema } from '@/lib/settings/chain-schema'
import { launch } from '@/lib/storage/testing/launch'
import { MemoryDisk } from '@/lib/storage/testing/memory-disk'
import * as v from 'valibot'

import { BUILT_IN_PRESETS } from './built-in'

let disk: MemoryDisk
let app: ReturnType<typeof launch>

const chain = () => app.useSettings.getState().lastState
const presets = () => app.usePresets.getState().presets
const names = (of = app) => of.usePresets.getState().presets.map(({ name }) => name)
const label = () => app.activeSetup(app.useSettings.getState(), presets())
const setup = (id: string) => [...app.QUICK_SETUPS, ...app.VENUES].find((found) => found.id === id)!

beforeEach(() => {
  jest.useFakeTimers()
  disk = new MemoryDisk()
  app = launch(disk)
})

afterEach(() => jest.clearAllTimers())

describe('Quick Setups and Venues', () => {
  test.each(BUILT_IN_PRESETS)(
    '$id is complete, in range, limited and not above 0 dB',
    ({ state }) => {
      expect(v.parse(ChainStateSchema, state)).toEqual({ ...state, predictOn: false })
      expect(state).toMatchObject({ notchesOn: true, limiterOn: true })
      expect(state.masterGainDb).toBeLessThanOrEqual(0)
    }
  )

  test.each(BUILT_IN_PRESETS)(
    '$id replaces the chain and never switches Predict off',
    ({ id, state }) => {
      app.applyPreset(setup(id))
      expect(chain()).toEqual({ ...state, predictOn: id === 'maximumSafety' })
      app.changeChain({ predictOn: true, masterGainDb: 9, limiterOn: false })
      app.applyPreset(setup(id))
      expect(chain()).toEqual({ ...state, predictOn: true })
    }
  )

  test('Maximum Safety alone tells the engine not to get louder, each time it is applied', () => {
    const setState = jest.fn()
    app.followChain(setState)
    app.applyPreset(setup('maximumSafety'))
    expect(chain()).toMatchObject({
      notchMax: 24,
      notchMaxDepthDb: -30,
      notchSensitivity: 'high',
      predictSpeed: 'fast',
      limiterCeilingDb: -6,
      masterGainDb: -6,
    })
    app.applyPreset(setup('maximumSafety'))
    app.changeChain({ masterGainDb: -5 })
    app.applyPreset(setup('speech'))
    const flags = setState.mock.calls.slice(1).map(([, options]) => options.neverLouder)
    expect(flags).toEqual([true, true, false, false])
  })

  test('any change by hand but the Predict switch reads as modified', () => {
    expect(label()).toBe('default')
    app.applyPreset(setup('speech'))
    app.changeChain({ predictOn: true })
    app.changeChain({ masterGainDb: chain().masterGainDb })
    expect(label()).toBe(setup('speech'))

    app.changeChain({ masterGainDb: -1 })
    app.changeChain({ masterGainDb: 0 })
    expect(label()).toBe('modified')
    expect(app.useSettings.getState().activePresetId).toBeNull()
  })
})

describe("the user's presets", () => {
  test('a preset brings back every control but the Predict switch', () => {
    app.changeChain({ limiterCeilingDb: -9, predictOn: true })
    const saved = chain()
    const { preset } = app.savePreset('  Youth   Hall ')
    expect(label()).toMatchObject({ name: 'Youth Hall' })

    app.changeChain({ limiterCeilingDb: -2, predictOn: false })
    app.applyPreset(preset!)
    expect(chain()).toEqual({ ...saved, predictOn: false })
  })

  test('rename, overwrite, duplicate and delete are stored at once', () => {
    const { id, createdAt } = app.savePreset('Hall').preset!
    const spare = app.savePreset('Spare').preset!
    jest.advanceTimersByTime(60_000)
    expect(app.renamePreset(id, 'SPARE').problem).toBe('nameTaken')
    app.renamePreset(id, 'HALL')
    app.changeChain({ notchMax: 3 })
    app.overwritePreset(id)
    app.duplicatePreset(id)
    app.deletePreset(spare.id)

    const updatedAt = new Date().toISOString()
    expect(launch(disk).usePresets.getState().presets).toMatchObject([
      { id, name: 'HALL', state: { notchMax: 3 }, createdAt, updatedAt },
      { name: 'HALL (2)', state: { notchMax: 3 }, createdAt: updatedAt },
    ])
  })

  test('deleting the preset in use leaves the sound alone', () => {
    app.changeChain({ notchMax: 3 })
    const before = chain()
    app.deletePreset(app.savePreset('Hall').preset!.id)
    expect(chain()).toBe(before)
    expect(label()).toBe('modified')
  })

  test('the 101st is refused, new or duplicated', () => {
    for (let count = 1; count <= 100; count++) app.savePreset(`Room ${count}`)
    expect(app.savePreset('One more').problem).toBe('limitReached')
    expect(app.duplicatePreset(presets()[0].id).problem).toBe('limitReached')
    expect(names(launch(disk))).toHaveLength(100)
  })

  test('built-in setups cannot be changed', () => {
    const results = [
      app.renamePreset('speech', 'x'),
      app.overwritePreset('hall'),
      app.deletePreset('hall'),
    ]
    expect(results.map(({ problem }) => problem)).toEqual(['missing', 'missing', 'missing'])
  })

  test('a failed write says so and changes nothing', () => {
    const { id } = app.savePreset('Hall').preset!
    disk.stepsLeft = 0
    expect(app.savePreset('Gym').problem).toBe('notSaved')
    expect(app.deletePreset(id).problem).toBe('notSaved')
    expect(names()).toEqual(['Hall'])
    expect(label()).toMatchObject({ id })
  })

  test("a tab with an old list keeps the other's presets, and revives none", () => {
    const { id } = app.savePreset('Hall').preset!
    const other = launch(disk)
    other.savePreset('Gym')
    other.deletePreset(id)

    expect(app.savePreset('gym').problem).toBe('nameTaken')
    expect(app.overwritePreset(id).problem).toBe('missing')
    app.savePreset('Chapel')
    expect(names(launch(disk))).toEqual(['Gym', 'Chapel'])
  })
})
