import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { HelpArticle } from '@/components/help/help-article'
import { isHelpTopic } from '@/lib/help/topics'

export default function HelpTopicRoute(): ReactElement {
  const { topic } = useLocalSearchParams()
  return isHelpTopic(topic) ? <HelpArticle topic={topic} /> : <Redirect href="/help" />
}
