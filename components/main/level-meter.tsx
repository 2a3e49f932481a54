import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import { useClipping, useHeldPeak, type MeterSource } from '@/lib/engine'
import { useFormat } from '@/lib/i18n'

import { MeterTrack, type MeterScale } from './meter-track'

const LEVEL: MeterScale = {
  fromDb: -60,
  toDb: 0,
  zones: [
    { color: 'sage', upToDb: -12 },
    { color: 'hot', upToDb: -4 },
    { color: 'danger', upToDb: 0 },
  ],
}
const REDUCTION: MeterScale = { fromDb: 0, toDb: 15, zones: [{ color: 'hot', upToDb: 15 }] }

interface MeterRowProps {
  source: MeterSource
  scale: MeterScale
  heldDb: number
  written: string
  spoken: string
  alarm?: boolean
  /** The track, made by a parent that does not render again with each new peak. */
  children: ReactNode
}

function MeterRow({
  source,
  scale,
  heldDb,
  written,
  spoken,
  alarm,
  children,
}: MeterRowProps): ReactElement {
  const { t } = useTranslation('main')
  return (
    <View
      accessible
      role="meter"
      testID={`meter-${source}`}
      aria-label={t(source)}
      aria-valuemin={scale.fromDb}
      aria-valuemax={scale.toDb}
      aria-valuenow={Math.min(scale.toDb, Math.max(scale.fromDb, heldDb))}
      aria-valuetext={spoken}
      className="flex-row items-center gap-2"
    >
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.5} className="w-[3.75rem]">
        {t(source)}
      </Text>
      {children}
      <Text
        variant="eyebrow"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        className={cn(
          'w-[2.25rem] rounded-sm tracking-normal',
          alarm ? 'bg-danger text-center text-on-danger' : 'text-right text-ink'
        )}
      >
        {written}
      </Text>
    </View>
  )
}

type LevelSource = Exclude<MeterSource, 'limiter'>

function LevelRow({
  source,
  children,
}: {
  source: LevelSource
  children: ReactNode
}): ReactElement {
  const { t } = useTranslation('main')
  const format = useFormat()
  const heldDb = useHeldPeak(source)
  const clipping = useClipping(source)
  let reading = { written: format.number(heldDb), spoken: format.dbfs(heldDb) }
  if (clipping) reading = { written: t('meters.clip'), spoken: t('meters.clipping') }
  if (heldDb < LEVEL.fromDb) reading = { written: '–', spoken: t('meters.silent') }
  return (
    <MeterRow source={source} scale={LEVEL} heldDb={heldDb} alarm={clipping} {...reading}>
      {children}
    </MeterRow>
  )
}

function ReductionRow({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('main')
  const format = useFormat()
  const heldDb = useHeldPeak('limiter')
  return (
    <MeterRow
      source="limiter"
      scale={REDUCTION}
      heldDb={heldDb}
      written={heldDb > 0 ? format.number(-heldDb) : '–'}
      spoken={t('meters.limiting', { db: format.db(heldDb) })}
    >
      {children}
    </MeterRow>
  )
}

/** A peak meter from −60 to 0 dBFS, with its held peak written beside it and a clip mark. */
export function LevelMeter({ source }: { source: LevelSource }): ReactElement {
  return (
    <LevelRow source={source}>
      <MeterTrack source={source} scale={LEVEL} />
    </LevelRow>
  )
}

export function LimiterMeter(): ReactElement {
  return (
    <ReductionRow>
      <MeterTrack source="limiter" scale={REDUCTION} />
    </ReductionRow>
  )
}
