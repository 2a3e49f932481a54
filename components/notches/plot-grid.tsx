import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { G, Path, Rect, Text as SvgText } from 'react-native-svg'

import { useFormat } from '@/lib/i18n'
import { useSettings } from '@/lib/settings'
import { FONTS, useColors } from '@/lib/theme'

import { DEEPEST_DB, HIGHEST_HZ, LOWEST_HZ, xOf, yOf, type PlotArea } from './plot-scale'

const DEPTHS_DB = [0, -6, -12, -18, -24, -30]
const ALL_MARKS_HZ = [20, 50, 100, 200, 500, 1000, 2000, 5000, 10000, 20000]
const FEW_MARKS_HZ = [20, 200, 2000, 20000]
const ALL_MARKS_FROM_WIDTH = 260
const LINES_HZ = [10, 100, 1000, 10000]
  .flatMap((decade) => [1, 2, 3, 4, 5, 6, 7, 8, 9].map((step) => decade * step))
  .filter((hz) => hz >= LOWEST_HZ && hz <= HIGHEST_HZ)

/** The two scales, and the depth that no notch may pass. */
export const PlotGrid = memo(function PlotGrid({ area }: { area: PlotArea }): ReactElement {
  const { t } = useTranslation('main')
  const colors = useColors()
  const format = useFormat()
  const maxDepthDb = useSettings((settings) => settings.lastState.notchMaxDepthDb)

  const marksHz = area.width < ALL_MARKS_FROM_WIDTH ? FEW_MARKS_HZ : ALL_MARKS_HZ
  const floorY = yOf(area, DEEPEST_DB)
  const limitY = yOf(area, maxDepthDb)
  const across = (db: number): string => `M${area.left} ${yOf(area, db)}h${area.width}`
  const down = (hz: number): string => `M${xOf(area, hz)} ${area.top}v${area.height}`
  const mark = (hz: number): string => {
    if (hz === LOWEST_HZ) return format.frequency(hz)
    return hz < 1000 ? format.number(hz) : `${format.number(hz / 1000)}k`
  }

  return (
    <G fontFamily={FONTS.mono} fontSize={12} fill={colors.muted}>
      <Rect
        x={area.left}
        y={limitY}
        width={area.width}
        height={floorY - limitY}
        fill={colors.paper}
      />
      <Path d={LINES_HZ.map(down).join('')} stroke={colors.line} opacity={0.35} />
      <Path
        d={[...DEPTHS_DB.map(across), ...marksHz.map(down)].join('')}
        stroke={colors.line}
        opacity={0.8}
      />
      <Path d={across(0)} stroke={colors.outline} strokeWidth={1.5} />
      <Path
        testID="notch-limit"
        d={across(maxDepthDb)}
        stroke={colors.accent}
        strokeDasharray={[4, 3]}
      />
      <SvgText
        x={area.left + 5}
        y={floorY - limitY < 17 ? limitY - 5 : limitY + 14}
        fill={colors.accent}
      >
        {t('notches.maxDepth', { db: format.number(maxDepthDb) })}
      </SvgText>
      {DEPTHS_DB.map((db) => (
        <SvgText key={db} x={area.left - 5} y={yOf(area, db) + 4} textAnchor="end">
          {db === 0 ? format.db(db) : format.number(db)}
        </SvgText>
      ))}
      {marksHz.map((hz) => (
        <SvgText key={hz} x={xOf(area, hz)} y={floorY + 18} textAnchor="middle">
          {mark(hz)}
        </SvgText>
      ))}
    </G>
  )
})
