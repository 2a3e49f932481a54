import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Circle, G, Path, Rect } from 'react-native-svg'

import { useColors } from '@/lib/theme'

import { Caption, Drawing } from './drawing'

const SEAT_COLUMNS = [70, 92, 114, 136, 184, 206, 228, 250]
const SEAT_ROWS = [140, 160, 180]

function SpeakerFromAbove({ x, degrees }: { x: number; degrees: number }): ReactElement {
  const { card, sage } = useColors()
  return (
    <G transform={`translate(${x} 80) rotate(${degrees})`}>
      <Path d="M-9 -12H9L15 10H-15Z" fill={card} />
      <Path d="M-13 18Q0 24 13 18M-19 27Q0 36 19 27M-25 36Q0 48 25 36" stroke={sage} />
    </G>
  )
}

/** A room from above, with the speakers between the microphone and the audience. */
export function PlacementDrawing(): ReactElement {
  const { t } = useTranslation('help')
  const { sunken, outline, muted, card, accent } = useColors()
  return (
    <Drawing label={t('drawing.placement')} height={210}>
      <Rect x={8} y={2} width={304} height={62} rx={6} fill={sunken} stroke="none" />
      <Path d="M142 22Q160 8 178 22Q160 31 142 22Z" fill={card} />
      <Circle cx={160} cy={21} r={8} fill={card} />
      <Path d="M160 40V55" stroke={accent} strokeWidth={3.5} />
      <Circle cx={160} cy={39} r={5} fill={accent} stroke="none" />
      <Caption x={172} y={51} anchor="start">
        {t('drawing.microphone')}
      </Caption>

      <SpeakerFromAbove x={44} degrees={-18} />
      <SpeakerFromAbove x={276} degrees={18} />
      <Caption x={68} y={85} anchor="start">
        {t('drawing.speaker')}
      </Caption>

      {SEAT_ROWS.flatMap((y) =>
        SEAT_COLUMNS.map((x) => <Circle key={`${x} ${y}`} cx={x} cy={y} r={5} stroke={outline} />)
      )}
      <Caption x={160} y={205} color={muted}>
        {t('drawing.audience')}
      </Caption>
    </Drawing>
  )
}
