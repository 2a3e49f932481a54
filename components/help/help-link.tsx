import { router } from 'expo-router'
import CircleHelp from 'lucide-react-native/icons/circle-help'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/ui/button'
import { helpHref, type HelpTopic } from '@/lib/help/topics'

export function HelpLink({ topic }: { topic: HelpTopic }): ReactElement {
  const { t } = useTranslation(['help', 'common'])
  return (
    <IconButton
      icon={CircleHelp}
      label={t('common:helpOn', { topic: t(`topics.${topic}.title`) })}
      onPress={() => router.push(helpHref(topic))}
    />
  )
}
