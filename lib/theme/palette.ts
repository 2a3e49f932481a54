const light = {
  paper: '#f3ece0',
  card: '#fdfaf4',
  sunken: '#eae1d2',
  ink: '#211a14',
  muted: '#62564a',
  line: '#d9cebc',
  outline: '#8c7e6c',
  accent: '#a8401c',
  'on-accent': '#fffaf3',
  'accent-soft': '#f7e1d3',
  sage: '#476346',
  'sage-soft': '#e2e9d9',
  go: '#127a38',
  'on-go': '#ffffff',
  warn: '#7d5200',
  'warn-soft': '#f9e9c0',
  hot: '#c07c00',
  danger: '#b3202a',
  'on-danger': '#ffffff',
  'danger-soft': '#fbe0dc',
}

export type ColorToken = keyof typeof light
export type Palette = Record<ColorToken, string>

const dark: Palette = {
  paper: '#13100d',
  card: '#1e1915',
  sunken: '#0d0b09',
  ink: '#f3eadc',
  muted: '#b3a695',
  line: '#383028',
  outline: '#7d7060',
  accent: '#ee8656',
  'on-accent': '#1c0e06',
  'accent-soft': '#3a2216',
  sage: '#a3bd9a',
  'sage-soft': '#212a1f',
  go: '#45d474',
  'on-go': '#04210e',
  warn: '#f0bd55',
  'warn-soft': '#35290e',
  hot: '#f0bd55',
  danger: '#ff7d77',
  'on-danger': '#2a0605',
  'danger-soft': '#3d1816',
}

/** Every colour in the app. Tailwind's classes and `useColors` are both made from this. */
export const PALETTES = { light, dark }
