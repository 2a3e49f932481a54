import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'

import { Separator } from '@/components/ui/card'
import { Dialog } from '@/components/ui/dialog'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { listNotices, type Notice } from '@/lib/legal/notices'

/** The third-party works, below `header`. Each opens its licence. */
export function NoticeList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation('legal', { keyPrefix: 'thirdParty' })
  const [notices] = useState(listNotices)
  const [shown, setShown] = useState<Notice | null>(null)

  return (
    <>
      <FlatList
        data={notices}
        keyExtractor={(_, index) => String(index)}
        contentContainerStyle={{ paddingBottom: 24 }}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          <>
            {header}
            <View className="gap-0.5 pb-2 pt-5">
              <Text variant="heading">{t('title')}</Text>
              <Text variant="muted">{t('body')}</Text>
            </View>
          </>
        }
        renderItem={({ item }) => (
          <ListRow title={item.work} description={item.licence} onPress={() => setShown(item)} />
        )}
      />
      {shown && (
        <Dialog open title={shown.work} onClose={() => setShown(null)}>
          <Text
            selectable
            className="text-sm"
            accessibilityLanguage="en"
            {...{ lang: 'en', tabIndex: 0 }}
          >
            {shown.text}
          </Text>
        </Dialog>
      )}
    </>
  )
}
