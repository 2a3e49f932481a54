import { PALETTES, type ColorToken } from './palette'

function luminance(hex: string) {
  const [red, green, blue] = hex.match(/\w\w/g)!.map((pair) => {
    const value = parseInt(pair, 16) / 255
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

const TEXT: ColorToken[] = ['ink', 'muted', 'accent', 'sage', 'warn', 'danger']
const GROUNDS: ColorToken[] = [
  'paper',
  'card',
  'sunken',
  'accent-soft',
  'sage-soft',
  'warn-soft',
  'danger-soft',
]

describe.each(Object.entries(PALETTES))('%s', (_, palette) => {
  const below = (least: number, pairs: ColorToken[][]) =>
    pairs.filter((pair) => {
      const [one, other] = pair.map((token) => luminance(palette[token]) + 0.05)
      return Math.max(one / other, other / one) < least
    })

  test('all text has a contrast of 4.5 on every ground', () => {
    expect(
      below(
        4.5,
        TEXT.flatMap((text) => GROUNDS.map((ground) => [text, ground]))
      )
    ).toEqual([])
    expect(
      below(4.5, [
        ['on-accent', 'accent'],
        ['on-go', 'go'],
        ['on-danger', 'danger'],
      ])
    ).toEqual([])
  })

  test('the edges and fills of controls have a contrast of 3', () => {
    expect(
      below(3, [
        ['outline', 'paper'],
        ['outline', 'card'],
        ['go', 'paper'],
        ['hot', 'card'],
      ])
    ).toEqual([])
  })
})
