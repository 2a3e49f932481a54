import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { LoopDrawing } from '@/components/drawings/loop-drawing'
import { Emphasis } from '@/components/help/emphasis'
import { Text } from '@/components/ui/text'

import { StepFrame, type StepProps } from './step-frame'

export function FeedbackStep({ flow }: StepProps): ReactElement {
  const { t } = useTranslation('welcome')
  return (
    <StepFrame
      flow={flow}
      picture={<LoopDrawing />}
      detail={
        <Text className="text-sm">
          <Emphasis text={t('feedback.remedy')} />
        </Text>
      }
    />
  )
}
