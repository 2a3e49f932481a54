import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { G, Path, Rect } from 'react-native-svg'

import { useFormat } from '@/lib/i18n'
import { useColors } from '@/lib/theme'

import { Caption, Drawing } from './drawing'

const PLOT = { left: 56, right: 314, top: 26, unitsPerDb: 4 }
const EXAMPLES = [
  { freqHz: 250, depthDb: -6 },
  { freqHz: 2510, depthDb: -18 },
]

const xOf = (hz: number): number => PLOT.left + ((PLOT.right - PLOT.left) * Math.log10(hz / 20)) / 3
const yOf = (db: number): number => PLOT.top - db * PLOT.unitsPerDb

/** The notch display in small, with two example bars. */
export function NotchDrawing(): ReactElement {
  const { t } = useTranslation('help')
  const format = useFormat()
  const { line, muted, accent } = useColors()
  return (
    <Drawing label={t('drawing.notches')} height={154}>
      <Caption x={PLOT.left} y={14} anchor="start" color={muted}>
        {t('drawing.low')}
      </Caption>
      <Caption x={PLOT.right} y={14} anchor="end" color={muted}>
        {t('drawing.high')}
      </Caption>
      {[0, -15, -30].map((db) => (
        <G key={db}>
          <Path d={`M${PLOT.left} ${yOf(db)}H${PLOT.right}`} stroke={line} strokeWidth={1.25} />
          <Caption x={PLOT.left - 8} y={yOf(db) + 4} anchor="end" color={muted}>
            {format.db(db)}
          </Caption>
        </G>
      ))}
      {EXAMPLES.map(({ freqHz, depthDb }) => (
        <G key={freqHz}>
          <Rect
            x={xOf(freqHz) - 4}
            y={PLOT.top}
            width={8}
            height={yOf(depthDb) - PLOT.top}
            fill={accent}
            stroke="none"
          />
          <Caption x={xOf(freqHz)} y={yOf(depthDb) + 16}>
            {format.frequency(freqHz)}
          </Caption>
          <Caption x={xOf(freqHz)} y={yOf(depthDb) + 31} color={muted}>
            {format.db(depthDb)}
          </Caption>
        </G>
      ))}
    </Drawing>
  )
}
