import { router } from 'expo-router'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { readArticles, type Article } from '@/lib/help/articles'
import { createHelpSearch } from '@/lib/help/search'
import { HELP_GROUPS, type HelpGroup } from '@/lib/help/topics'

import { SearchField } from './search-field'
import { TopicList } from './topic-list'

const GROUPS = Object.keys(HELP_GROUPS) as HelpGroup[]

function Group({ group, articles }: { group: HelpGroup; articles: Article[] }): ReactElement {
  const { t } = useTranslation('help')
  const members: readonly string[] = HELP_GROUPS[group]
  return (
    <TopicList
      heading={t(`groups.${group}`)}
      articles={articles.filter(({ id }) => members.includes(id))}
    />
  )
}

function Results({ query, articles }: { query: string; articles: Article[] }): ReactElement {
  const { t } = useTranslation('help')
  const search = useMemo(() => createHelpSearch(articles), [articles])
  const found = useMemo(() => search(query), [search, query])
  if (found.length > 0) {
    return (
      <TopicList heading={t('search.found', { count: found.length })} articles={found} withLeads />
    )
  }
  return (
    <>
      <View aria-live="polite">
        <Card title={t('search.nothing', { query })} description={t('search.tryAgain')} />
      </View>
      <Group group="trouble" articles={articles} />
    </>
  )
}

export function HelpIndex(): ReactElement {
  const { t } = useTranslation('help')
  const articles = useMemo(() => readArticles(t), [t])
  const [query, setQuery] = useState('')
  // Typing never waits for the list.
  const sought = useDeferredValue(query.trim())

  return (
    <Screen title={t('title')} back>
      <View className="pt-1">
        <SearchField query={query} onChange={setQuery} />
      </View>
      {sought ? (
        <Results query={sought} articles={articles} />
      ) : (
        <>
          {GROUPS.map((group) => (
            <Group key={group} group={group} articles={articles} />
          ))}
          <Card className="mt-3 py-1">
            <ListRow
              icon={RotateCcw}
              title={t('replay.title')}
              description={t('replay.note')}
              onPress={() => router.push('/welcome')}
            />
          </Card>
        </>
      )}
    </Screen>
  )
}
