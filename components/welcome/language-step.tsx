import type { ReactElement } from 'react'

import { LanguageList } from '@/components/language/language-list'
import { Card } from '@/components/ui/card'

import { StepFrame, type StepProps } from './step-frame'

export function LanguageStep({ flow }: StepProps): ReactElement {
  return (
    <StepFrame flow={flow}>
      <Card className="py-0">
        <LanguageList />
      </Card>
    </StepFrame>
  )
}
