import { router } from 'expo-router'
import { Fragment, type ReactElement } from 'react'
import { View } from 'react-native'

import { Card, Separator } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { withoutEmphasis, type Article } from '@/lib/help/articles'
import { helpHref } from '@/lib/help/topics'

interface TopicListProps {
  heading: string
  articles: Article[]
  withLeads?: boolean
}

export function TopicList({ heading, articles, withLeads }: TopicListProps): ReactElement {
  return (
    <View className="gap-2 pt-3">
      <Text variant="eyebrow" role="heading" aria-level={2} className="text-accent">
        {heading}
      </Text>
      <Card className="gap-0 py-1">
        {articles.map(({ id, title, lead }, index) => (
          <Fragment key={id}>
            {index > 0 && <Separator />}
            <ListRow
              title={title}
              description={withLeads ? withoutEmphasis(lead) : undefined}
              onPress={() => router.push(helpHref(id))}
            />
          </Fragment>
        ))}
      </Card>
    </View>
  )
}
