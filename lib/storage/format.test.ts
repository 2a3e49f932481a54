import * as fc from 'fast-check'

import { PRESETS_FORMAT } from '@/lib/presets/schema'
import { DEFAULT_SETTINGS, SETTINGS_FORMAT } from '@/lib/settings/schema'
import { CHAIN_FIELDS, DEFAULT_CHAIN_STATE } from '@/modules/audio-engine/src/chain-state'

import { crashSafe } from './crash-safe'
import { useStorageProblems } from './problems'
import { storedFile } from './stored-file'
import presetsFile from './testing/format-1/presets.json'
import settingsFile from './testing/format-1/settings.json'
import { MemoryDisk } from './testing/memory-disk'

const { settings } = settingsFile
const { presets } = presetsFile
const SEEDED = { seed: 7, numRuns: 300 }

function load(format, text: string, disk = new MemoryDisk()) {
  disk.files.set(`${format.kind}.json`, text)
  return storedFile(crashSafe(disk), format).load()
}
const loadSettings = (settings) => load(SETTINGS_FORMAT, JSON.stringify({ format: 1, settings }))
const loadPresets = (presets) => load(PRESETS_FORMAT, JSON.stringify({ format: 1, presets }))

function expectPlayable(chain) {
  expect(Object.keys(chain)).toEqual(Object.keys(CHAIN_FIELDS))
  expect(chain.predictOn).toBe(false)
  for (const [name, field] of Object.entries(CHAIN_FIELDS)) {
    expect(typeof chain[name]).toBe(typeof field.initial)
    if ('options' in field) expect(field.options).toContain(chain[name])
    if ('min' in field) expect(chain[name] >= field.min && chain[name] <= field.max).toBe(true)
    if ('integer' in field) expect(Number.isInteger(chain[name])).toBe(true)
  }
}

// These samples are what released versions wrote. Add to them, and never edit them.
test('format 1 opens whole', () => {
  expect(load(SETTINGS_FORMAT, JSON.stringify(settingsFile))).toMatchObject(settings)
  expect(load(PRESETS_FORMAT, JSON.stringify(presetsFile))).toMatchObject(presets)
  expect(useStorageProblems.getState().read).toEqual({})
})

test('Predict is restored as off', () => {
  const lastState = { ...settings.lastState, predictOn: true }
  expect(loadSettings({ ...settings, lastState })).toEqual(settings)
})

test('a number out of range goes to the nearest end, not to the default', () => {
  const { lastState } = loadSettings({ lastState: { masterGainDb: -61, notchMax: 24.6 } })
  expect(lastState).toEqual({ ...DEFAULT_CHAIN_STATE, masterGainDb: -60, notchMax: 24 })
})

test.each(Object.keys(settings))('a bad %s falls back alone', (field) => {
  expect(loadSettings({ ...settings, [field]: -1.5 })).toEqual({
    ...settings,
    [field]: DEFAULT_SETTINGS[field],
  })
})

test('any value in a field of the chain leaves the others as they were', () => {
  const fields = fc.constantFrom(...Object.keys(CHAIN_FIELDS))
  fc.assert(
    fc.property(fields, fc.jsonValue({ maxDepth: 1 }), (field, value) => {
      const loaded = loadSettings({
        ...settings,
        lastState: { ...settings.lastState, [field]: value },
      })
      expectPlayable(loaded.lastState)
      loaded.lastState[field] = settings.lastState[field]
      expect(loaded).toEqual(settings)
    }),
    SEEDED
  )
})

test('one bad preset does not cost the others', () => {
  const damaged = fc
    .tuple(fc.constantFrom(...Object.keys(presets[0])), fc.jsonValue({ maxDepth: 1 }))
    .map(([field, value]) => ({
      ...presets[0],
      id: '00000000-0000-4000-8000-000000000000',
      [field]: value,
    }))
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), damaged, fc.constant(presets[0])), (entry) => {
      const loaded = loadPresets([presets[0], entry, presets[1]])
      expect([loaded[0], loaded.at(-1)]).toEqual(presets)
      expect(new Set(loaded.map(({ id }) => id)).size).toBe(loaded.length)
      for (const preset of loaded) {
        expectPlayable(preset.state)
        expect(Date.parse(preset.updatedAt)).not.toBeNaN()
      }
    }),
    SEEDED
  )
})

test.each([
  [SETTINGS_FORMAT, settingsFile, (value) => [value.lastState]],
  [PRESETS_FORMAT, presetsFile, (value) => value.map(({ state }) => state)],
])('any damage to a file gives playable values and keeps its text (%#)', (format, file, chains) => {
  const whole = JSON.stringify(file)
  const spliced = fc
    .tuple(fc.nat(whole.length), fc.nat(12), fc.string({ unit: 'binary', maxLength: 3 }))
    .map(([at, cut, inserted]) => whole.slice(0, at) + inserted + whole.slice(at + cut))
  const wrapped = fc.jsonValue().map((value) => JSON.stringify({ format: 1, [format.kind]: value }))
  fc.assert(
    fc.property(fc.oneof(spliced, wrapped, fc.json(), fc.string()), (text) => {
      const disk = new MemoryDisk()
      chains(load(format, text, disk)).forEach(expectPlayable)
      expect([...disk.files.values()]).toContain(text)
    }),
    SEEDED
  )
})
