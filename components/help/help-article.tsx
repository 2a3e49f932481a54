import { router } from 'expo-router'
import Search from 'lucide-react-native/icons/search'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ComponentType, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LoopDrawing } from '@/components/drawings/loop-drawing'
import { NotchDrawing } from '@/components/drawings/notch-drawing'
import { PlacementDrawing } from '@/components/drawings/placement-drawing'
import { DirectWiringDrawing, MixerWiringDrawing } from '@/components/drawings/wiring-drawings'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { isOffered, readArticle } from '@/lib/help/articles'
import { PROCEDURES, RELATED, type HelpTopic } from '@/lib/help/topics'

import { Emphasis } from './emphasis'
import { Headline } from './headline'
import { TopicList } from './topic-list'

const DRAWINGS: Partial<Record<HelpTopic, ComponentType>> = {
  feedback: LoopDrawing,
  notches: NotchDrawing,
  wiring: DirectWiringDrawing,
  mixer: MixerWiringDrawing,
  placement: PlacementDrawing,
}

function Points({ points, numbered }: { points: string[]; numbered: boolean }): ReactElement {
  return (
    <Card role="list" className="gap-0 py-1">
      {points.map((point, index) => (
        <View
          key={point}
          role="listitem"
          className={`flex-row gap-3 py-3 ${index > 0 ? 'border-t border-line' : ''}`}
        >
          {numbered && <Text className="font-mono text-accent">{index + 1}</Text>}
          <Text className="min-w-0 flex-1">
            <Emphasis text={point} />
          </Text>
        </View>
      ))}
    </Card>
  )
}

function Caution({ text }: { text: string }): ReactElement {
  return (
    <View className="flex-row gap-3 rounded-lg border border-warn/40 bg-warn-soft p-4">
      <Icon as={TriangleAlert} color="warn" />
      <Text className="min-w-0 flex-1 text-sm">
        <Emphasis text={text} />
      </Text>
    </View>
  )
}

export function HelpArticle({ topic }: { topic: HelpTopic }): ReactElement {
  const { t } = useTranslation('help')
  const { title, lead, points, caution } = readArticle(t, topic)
  const related = RELATED[topic].filter(isOffered).map((id) => readArticle(t, id))
  const Picture = DRAWINGS[topic]

  return (
    <Screen
      title={t('title')}
      back
      actions={
        <IconButton
          icon={Search}
          className="-mr-3"
          label={t('search.label')}
          onPress={() => router.dismissTo('/help')}
        />
      }
    >
      <Headline level={2}>{title}</Headline>
      <Text className="pb-1 text-[1.0625rem] leading-[1.625rem]">
        <Emphasis text={lead} />
      </Text>
      {Picture && (
        <Card>
          <Picture />
        </Card>
      )}
      <Points points={points} numbered={PROCEDURES.includes(topic)} />
      {caution && <Caution text={caution} />}
      <TopicList heading={t('related')} articles={related} />
    </Screen>
  )
}
