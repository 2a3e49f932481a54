import { createContext, type ReactElement, type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/ui/card'
import { Segmented } from '@/components/ui/segmented'
import { SliderRow } from '@/components/ui/slider-row'
import { Switch } from '@/components/ui/switch'
import { useCanProcess } from '@/lib/engine'
import { changeChain, useSettings } from '@/lib/settings'
import {
  CHAIN_FIELDS,
  type ChainField,
  type ChainState,
} from '@/modules/audio-engine/src/chain-state'

type FieldOf<Value> = {
  [Field in ChainField]: ChainState[Field] extends Value ? Field : never
}[ChainField]

const StageTitle = createContext('')

/** Each control follows its own field, so that a drag renders nothing else. */
function useField<Field extends ChainField>(field: Field): ChainState[Field] {
  return useSettings(({ lastState }) => lastState[field])
}

interface StageCardProps {
  field: FieldOf<boolean>
  title: string
  description: string
  /** For a switch that does more than change its field. */
  onSwitch?: (on: boolean) => void
  children: ReactNode
}

/** The controls work while the stage is off, so that it can be set up before it is heard. */
export function StageCard({
  field,
  title,
  description,
  onSwitch,
  children,
}: StageCardProps): ReactElement {
  const on = useField(field)
  const enabled = useCanProcess()
  return (
    <Card
      title={title}
      description={description}
      className="grow basis-72"
      action={
        <Switch
          label={title}
          checked={on}
          disabled={!enabled}
          onCheckedChange={onSwitch ?? ((next) => changeChain({ [field]: next }))}
        />
      }
    >
      <StageTitle value={title}>{children}</StageTitle>
    </Card>
  )
}

interface StageSliderProps {
  field: FieldOf<number>
  label: string
  step: number
  format: (value: number) => string
}

export function StageSlider({ field, ...props }: StageSliderProps): ReactElement {
  const { t } = useTranslation('chain')
  return (
    <SliderRow
      {...props}
      aria-label={t('control', { stage: use(StageTitle), control: props.label })}
      value={useField(field)}
      min={CHAIN_FIELDS[field].min}
      max={CHAIN_FIELDS[field].max}
      disabled={!useCanProcess()}
      onChange={(value) => changeChain({ [field]: value })}
    />
  )
}

interface StageChoiceProps<Field extends FieldOf<string>> {
  field: Field
  label: string
  labelOf: (option: ChainState[Field]) => string
}

export function StageChoice<Field extends FieldOf<string>>({
  field,
  label,
  labelOf,
}: StageChoiceProps<Field>): ReactElement {
  const options = CHAIN_FIELDS[field].options as readonly string[] as ChainState[Field][]
  return (
    <Segmented
      label={label}
      value={useField(field)}
      options={options.map((value) => ({ value, label: labelOf(value) }))}
      disabled={!useCanProcess()}
      onChange={(value) => changeChain({ [field]: value })}
    />
  )
}
