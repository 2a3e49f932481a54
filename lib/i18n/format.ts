const NO_BREAK_SPACE = '\u00a0'
const MINUS = '\u2212'

export interface NumberOptions {
  /** Decimal places, always shown. The default is none. */
  digits?: number
  /** Writes "+" before a number above zero. */
  signed?: boolean
}

export interface Format {
  /** "−3", "1,5". Never grouped, and never "−0". */
  number(value: number, options?: NumberOptions): string
  /** "−18 dB" */
  db(value: number, options?: NumberOptions): string
  /** "−0.1 dBFS" */
  dbfs(value: number, options?: NumberOptions): string
  /** "30%" or "30 %", from 30. */
  percent(value: number): string
  /** Three figures: "315 Hz", "2.51 kHz", "12.5 kHz". */
  frequency(hz: number): string
  /** "48000 Hz" */
  sampleRate(hz: number): string
  /** "Jan 6, 2027", from an ISO string. */
  date(iso: string): string
}

/** Keeps to the Intl options that Hermes has on both phones, so no `signDisplay` or `unit`. */
export function createFormat(locale: string): Format {
  const decimals: Intl.NumberFormat[] = []
  const percents = new Intl.NumberFormat(locale, { style: 'percent' })
  const dates = new Intl.DateTimeFormat(locale, { year: 'numeric', month: 'short', day: 'numeric' })

  function number(value: number, { digits = 0, signed = false }: NumberOptions = {}): string {
    decimals[digits] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
      useGrouping: false,
    })
    const size = Number(Math.abs(value).toFixed(digits))
    const sign = size === 0 ? '' : value < 0 ? MINUS : signed ? '+' : ''
    return sign + decimals[digits].format(size)
  }

  function withUnit(unit: string, value: number, options?: NumberOptions): string {
    return number(value, options) + NO_BREAK_SPACE + unit
  }

  return {
    number,
    db: (value, options) => withUnit('dB', value, options),
    dbfs: (value, options) => withUnit('dBFS', value, options),
    percent: (value) => percents.format(value / 100),
    frequency: (hz) =>
      hz < 999.5 ? withUnit('Hz', hz) : withUnit('kHz', hz / 1000, { digits: hz < 9995 ? 2 : 1 }),
    sampleRate: (hz) => withUnit('Hz', hz),
    date: (iso) => dates.format(new Date(iso)),
  }
}
