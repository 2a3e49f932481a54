import * as fc from 'fast-check'
import * as v from 'valibot'

import { crashSafe } from './crash-safe'
import { useStorageProblems } from './problems'
import { storedFile } from './stored-file'
import { MemoryDisk } from './testing/memory-disk'

const fileOf = (presets: unknown, format = 1) => JSON.stringify({ format, presets })
const problem = () => useStorageProblems.getState().read.presets

/** A list of numbers, in which anything else is a damaged entry. */
function open(disk: MemoryDisk) {
  return storedFile<number[]>(crashSafe(disk), {
    kind: 'presets',
    initial: [],
    decode(content) {
      const entries = v.parse(v.array(v.unknown()), content)
      const value = entries.filter((entry) => typeof entry === 'number')
      return { value, partial: value.length < entries.length }
    },
  })
}

/** Runs `action` and stops it after `steps` steps. Returns whether it got to its end. */
function finishesWithin(disk: MemoryDisk, steps: number, action: () => void) {
  disk.stepsLeft = steps
  try {
    action()
    return disk.stepsLeft >= 0
  } catch {
    return false
  } finally {
    disk.stepsLeft = Infinity
  }
}

beforeEach(() => useStorageProblems.setState({ read: {} }))

describe('a write that stops', () => {
  test.each([[[]], [[1]]])('leaves %j or the new value, whichever step it stops at', (before) => {
    const seen = new Set<string>()
    for (let steps = 0, done = false; !done; steps++) {
      const disk = new MemoryDisk(before.length ? { 'presets.json': fileOf(before) } : {})
      done = finishesWithin(disk, steps, () => open(disk).update(() => [2]))
      seen.add(JSON.stringify(open(disk).load()))
    }
    expect([...seen]).toEqual([JSON.stringify(before), '[2]'])
    expect(problem()).toBeUndefined()
  })

  test('loses nothing however many writes in a row stop, and wherever', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(10), { maxLength: 8 }), (stops) => {
        const disk = new MemoryDisk()
        let saved: number[] = []
        stops.forEach((steps, entry) => {
          const append = (stored: number[]) => [...stored, entry]
          const done = finishesWithin(disk, steps, () => open(disk).update(append))
          const loaded = open(disk).load()
          expect(done ? [append(saved)] : [saved, append(saved)]).toContainEqual(loaded)
          saved = loaded
        })
        expect(problem()).toBeUndefined()
      }),
      { seed: 1, numRuns: 500 }
    )
  })
})

describe.each([
  ['empty', '', 'unreadable', []],
  ['cut short', fileOf([1, 2]).slice(0, -3), 'unreadable', []],
  ['of another shape', '[1,2]', 'unreadable', []],
  ['not text', 'undecodable', 'unreadable', []],
  ['from a newer version', fileOf([1, 2], 2), 'newer', []],
  ['damaged in one entry', fileOf([1, 'two', 3]), 'partial', [1, 3]],
])('a file that is %s', (_, text, reported, rescued) => {
  function diskWithIt() {
    const disk = new MemoryDisk({ 'presets.json': text, 'presets.set-aside-1.json': 'earlier' })
    disk.undecodable.add('undecodable')
    return disk
  }

  test('is set aside beside earlier ones, and reported once', () => {
    const disk = diskWithIt()
    expect(open(disk).load()).toEqual(rescued)
    expect(problem()).toBe(reported)
    expect(disk.files.get('presets.set-aside-1.json')).toBe('earlier')
    expect(disk.files.get('presets.set-aside-2.json')).toBe(text)

    useStorageProblems.setState({ read: {} })
    expect(open(disk).load()).toEqual(rescued)
    expect(problem()).toBeUndefined()
  })

  test('is never lost, whichever step of loading and of the next write stops', () => {
    for (let loadSteps = 0; loadSteps < 16; loadSteps++) {
      for (let writeSteps = 0; writeSteps < 24; writeSteps++) {
        const disk = diskWithIt()
        const file = open(disk)
        disk.stepsLeft = loadSteps
        expect(file.load()).toEqual(rescued)
        finishesWithin(disk, writeSteps, () => file.update((stored) => [...stored, 9]))
        expect([...disk.files.values()]).toContain(text)
        expect(open(disk).load()).toEqual(expect.arrayContaining(rescued))
      }
    }
  })
})

test('a whole temporary file replaces an unreadable one', () => {
  const disk = new MemoryDisk({ 'presets.json': '{', 'presets.json.tmp': fileOf([1]) })
  expect(open(disk).load()).toEqual([1])
})

test('a file that a newer version writes while this one runs is not overwritten', () => {
  const disk = new MemoryDisk()
  const file = open(disk)
  file.load()
  disk.files.set('presets.json', fileOf([1], 2))
  file.update(() => [2])
  expect(disk.files.get('presets.set-aside-1.json')).toBe(fileOf([1], 2))
})
