import fc from 'fast-check'

import { labelAt, layOutLabels } from './label-layout'
import { plotAreaIn, xOf } from './plot-scale'

const PHONE = { width: 342, textScale: 1, shallow: false }
const placesOf = (freqsHz: number[], width: number) =>
  freqsHz.map((hz) => xOf(plotAreaIn(width, 200), hz)).sort((a, b) => a - b)

test('every label is inside the panel, in order, clear of the others and at least 12 points', () => {
  const rooms = fc.record({
    width: fc.integer({ min: 200, max: 1400 }),
    textScale: fc.constantFrom(1, 1.2, 1.5),
    shallow: fc.boolean(),
  })
  const banks = fc.array(fc.integer({ min: 20, max: 20000 }), { maxLength: 24, size: 'max' })
  fc.assert(
    fc.property(rooms, banks, (room, freqsHz) => {
      const { boxes, height, textScale } = layOutLabels(placesOf(freqsHz, room.width), room)
      expect(boxes).toHaveLength(freqsHz.length)
      expect(textScale).toBeGreaterThanOrEqual(room.textScale)
      boxes.forEach((box, position) => {
        const next = boxes[position + 1]
        expect(box.width).toBeGreaterThan(54.9 * textScale)
        expect(box.height).toBeGreaterThanOrEqual(room.shallow ? 38 : 44)
        expect(box.left).toBeGreaterThanOrEqual(0)
        expect(box.left + box.width).toBeLessThanOrEqual(room.width)
        expect(box.top + box.height).toBeLessThan(height + 1e-6)
        if (next?.top === box.top) expect(box.left + box.width).toBeLessThan(next.left + 1e-6)
        else if (next) expect(box.top + box.height).toBeLessThan(next.top + 1e-6)
        expect(labelAt(boxes, box.left + box.width / 2, box.top + box.height / 2)).toBe(position)
      })
    }),
    { seed: 1, numRuns: 150 }
  )
})

test('a label with room is centred on its bar, and two that collide share the difference', () => {
  const { boxes } = layOutLabels([70, 230, 234], PHONE)
  const [alone, left, right] = boxes.map((box) => box.left + box.width / 2)
  expect(alone).toBeCloseTo(70)
  expect((left + right) / 2).toBeCloseTo(232)
})

test('on a 360-point phone six labels sit over their bars, and a seventh brings the readout', () => {
  const xs = [100, 110, 120, 130, 140, 150]
  expect(layOutLabels(xs, PHONE).overBars).toBe(true)
  expect(layOutLabels([...xs, 160], PHONE).overBars).toBe(false)
})
