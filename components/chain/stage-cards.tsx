import { type ReactElement, useDeferredValue } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { setPredict } from '@/lib/engine'
import { useFormat } from '@/lib/i18n'

import { StageCard, StageChoice, StageSlider } from './stage-card'

type Stage = 'predict' | 'notches' | 'deEsser' | 'clarity' | 'presence' | 'leveler' | 'limiter'

function useStageWords(): (stage: Stage) => { title: string; description: string } {
  const { t } = useTranslation('chain')
  return (stage) => ({ title: t(`${stage}.title`), description: t(`${stage}.description`) })
}

function FeedbackCards(): ReactElement {
  const { t } = useTranslation('chain')
  const format = useFormat()
  const words = useStageWords()
  return (
    <>
      <StageCard field="predictOn" onSwitch={setPredict} {...words('predict')}>
        <StageChoice
          field="predictSpeed"
          label={t('predict.speed')}
          labelOf={(speed) => t(`predict.${speed}`)}
        />
      </StageCard>
      <StageCard field="notchesOn" {...words('notches')}>
        <StageSlider
          field="notchMax"
          label={t('notches.maxCount')}
          step={1}
          format={format.number}
        />
        <StageSlider
          field="notchMaxDepthDb"
          label={t('notches.maxDepth')}
          step={1}
          format={format.db}
        />
        <StageChoice
          field="notchSensitivity"
          label={t('notches.sensitivity')}
          labelOf={(level) => t(`notches.${level}`)}
        />
      </StageCard>
    </>
  )
}

function VoiceCards(): ReactElement {
  const { t } = useTranslation('chain')
  const format = useFormat()
  const words = useStageWords()
  return (
    <>
      <StageCard field="deEsserOn" {...words('deEsser')}>
        <StageSlider
          field="deEssThreshDb"
          label={t('deEsser.threshold')}
          step={1}
          format={format.db}
        />
        <StageSlider
          field="deEssFreqHz"
          label={t('deEsser.frequency')}
          step={100}
          format={format.frequency}
        />
      </StageCard>
      <StageCard field="clarityOn" {...words('clarity')}>
        <StageSlider
          field="clarityPct"
          label={t('clarity.amount')}
          step={5}
          format={format.percent}
        />
      </StageCard>
      <StageCard field="presenceOn" {...words('presence')}>
        <StageSlider
          field="presenceDb"
          label={t('presence.gain')}
          step={0.5}
          format={(db) => format.db(db, { digits: 1, signed: true })}
        />
      </StageCard>
      <StageCard field="levelerOn" {...words('leveler')}>
        <StageSlider
          field="levelerTargetDb"
          label={t('leveler.target')}
          step={1}
          format={format.dbfs}
        />
      </StageCard>
      <StageCard field="limiterOn" {...words('limiter')}>
        <StageSlider
          field="limiterCeilingDb"
          label={t('limiter.ceiling')}
          step={0.5}
          format={(db) => format.dbfs(db, { digits: 1 })}
        />
      </StageCard>
    </>
  )
}

/** Waits for the first frame, which the feedback cards fill on a phone. */
function AfterFirstFrame({ children }: { children: ReactElement }): ReactElement | null {
  return useDeferredValue<ReactElement | null>(children, null)
}

/** One card a stage, in the order of the signal; two columns where they fit. */
export function StageCards(): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      <FeedbackCards />
      <AfterFirstFrame>
        <VoiceCards />
      </AfterFirstFrame>
    </View>
  )
}
