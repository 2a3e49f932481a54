import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Circle, Path } from 'react-native-svg'

import { useColors } from '@/lib/theme'

import { Arrowhead, Caption, Drawing } from './drawing'
import { AudioInterface, Microphone, Mixer, Phone, Speaker } from './equipment'

const CABLE_Y = 120
const CAPTION_Y = 170

function Cable({ from, to }: { from: number; to: number }): ReactElement {
  const { sage } = useColors()
  return (
    <>
      <Path d={`M${from} ${CABLE_Y}H${to}`} stroke={sage} />
      <Arrowhead x={to} y={CABLE_Y} color={sage} />
    </>
  )
}

/** What both ways of wiring share: the microphone, the interface at `x` with its phone, a speaker. */
function Rig({ x }: { x: number }): ReactElement {
  const { t } = useTranslation('help')
  const { sage, muted } = useColors()
  return (
    <>
      <Microphone x={26} y={CABLE_Y - 4} />
      <Cable from={38} to={x - 37} />
      <AudioInterface x={x} y={CABLE_Y} />
      <Path d={`M${x - 7} 99V75M${x + 7} 75V99`} stroke={sage} />
      <Arrowhead x={x - 7} y={75} degrees={-90} color={sage} />
      <Arrowhead x={x + 7} y={99} degrees={90} color={sage} />
      <Phone x={x} y={36} />
      <Speaker x={276} y={CABLE_Y - 6} />

      <Caption x={x - 18} y={92} anchor="end" color={muted}>
        USB
      </Caption>
      <Caption x={x + 28} y={40} anchor="start">
        {t('drawing.app')}
      </Caption>
      <Caption x={26} y={CAPTION_Y}>
        {t('drawing.microphone')}
      </Caption>
      <Caption x={x} y={CAPTION_Y}>
        {t('drawing.interface')}
      </Caption>
      <Caption x={276} y={CAPTION_Y}>
        {t('drawing.speaker')}
      </Caption>
    </>
  )
}

export function DirectWiringDrawing(): ReactElement {
  const { t } = useTranslation('help')
  return (
    <Drawing label={t('drawing.direct')} height={176}>
      <Rig x={146} />
      <Cable from={183} to={248} />
    </Drawing>
  )
}

export function MixerWiringDrawing(): ReactElement {
  const { t } = useTranslation('help')
  const { accent, card } = useColors()
  return (
    <Drawing label={t('drawing.throughMixer')} height={228}>
      <Rig x={104} />
      <Cable from={141} to={165} />
      <Mixer x={193} y={CABLE_Y} />
      <Cable from={221} to={248} />
      <Caption x={190} y={CAPTION_Y}>
        {t('drawing.mixer')}
      </Caption>

      <Path
        d="M26 179V186Q26 196 36 196H183Q193 196 193 186V179"
        stroke={accent}
        strokeDasharray={[3, 5]}
      />
      <Circle cx={110} cy={196} r={8} fill={accent} stroke="none" />
      <Path d="M107 193L113 199M113 193L107 199" stroke={card} />
      <Caption x={110} y={222} color={accent}>
        {t('drawing.noShortcut')}
      </Caption>
    </Drawing>
  )
}
