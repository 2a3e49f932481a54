import type { TFunction } from 'i18next'
import { Platform } from 'react-native'

import { HELP_TOPICS, type HelpTopic } from './topics'

/** In `lead`, `points` and `caution`, a control's name stands between asterisks. */
export interface Article {
  id: HelpTopic
  title: string
  lead: string
  points: string[]
  caution?: string
  /** Other words for the subject: searched, never shown. */
  keywords: string
}

export function readArticle(t: TFunction<'help'>, id: HelpTopic): Article {
  return { id, ...t(`topics.${id}`, { returnObjects: true }) }
}

/** Only the browser has the Practice room. */
export function isOffered(topic: HelpTopic): boolean {
  return topic !== 'practice' || Platform.OS === 'web'
}

export function readArticles(t: TFunction<'help'>): Article[] {
  return HELP_TOPICS.filter(isOffered).map((id) => readArticle(t, id))
}

export function withoutEmphasis(text: string): string {
  return text.replaceAll('*', '')
}
